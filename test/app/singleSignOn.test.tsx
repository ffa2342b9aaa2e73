import { fireEvent, screen } from '@testing-library/react-native';
import { createTenant, createTenantWithTechnician } from '../support/factories';
import { createSignOnUser } from '../support/factories/signOn';
import { pressButton } from '../support/homeSteps';
import { renderApp } from '../support/renderApp';

const SIGN_ON_BUTTON = 'Use company sign-on';
const HOUR_MS = 3_600_000;
const getRealTime = Date.now;

afterEach(() => {
  Date.now = getRealTime;
});

async function signOn({ email }) {
  fireEvent.changeText(await screen.findByLabelText('Work email'), email);
  await pressButton(SIGN_ON_BUTTON);
}

it('signs in without a password', async () => {
  const user = await createSignOnUser(await createTenant());
  await renderApp();

  await signOn(user);

  expect(await screen.findByText('No tasks assigned')).toBeOnTheScreen();
});

it('asks only for the email', async () => {
  await renderApp();

  await signOn({ email: '' });

  expect(await screen.findByText('Enter your work email.')).toBeOnTheScreen();
  expect(screen.queryByText('Enter your password.')).not.toBeOnTheScreen();
});

it('says that an email has no company sign-on', async () => {
  const { technician } = await createTenantWithTechnician();
  await renderApp();

  await signOn(technician);

  expect(await screen.findByText(/isn't set up for this email/)).toBeOnTheScreen();
});

it.each([
  ['a closed browser', { isClosedByUser: true }, 'Company sign-on was cancelled.'],
  ["the provider's denial", { formValues: { cancel: 'true' } }, /cancelled or not allowed/],
  ['another company account', { formValues: { email: 'rosa@example.com' } }, /has a different email/],
  ['an unverified email', { formValues: { email: 'unverified@example.com' } }, /hasn't verified this email/],
])('explains %s and keeps the email', async (_description, browserState, expectedMessage) => {
  const user = await createSignOnUser(await createTenant());
  const app = await renderApp();
  Object.assign(app.services.signOnBrowser, browserState);

  await signOn(user);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue(user.email);
});

it('renews a session that ends soon', async () => {
  const app = await renderApp({ user: await createSignOnUser(await createTenant()) });
  await screen.findByText('No tasks assigned');
  app.setAppState('background');
  Date.now = () => getRealTime() + 11 * HOUR_MS;
  app.setAppState('active');

  await pressButton(/Your session ends at/);
  await pressButton(SIGN_ON_BUTTON);

  expect(await screen.findByText("You're signed in for a new session.")).toBeOnTheScreen();
  expect(screen.queryByText(/Your session ends at/)).not.toBeOnTheScreen();
});
