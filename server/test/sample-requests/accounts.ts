import { createUserWithPassword, TEST_PASSWORD } from '../support/factories.js';

export async function logIn({ tenant }) {
  const { email } = await createUserWithPassword(tenant);
  return { body: { email, password: TEST_PASSWORD } };
}

export function logOut() {
  return {};
}

export function getProfile() {
  return {};
}
