import { fireEvent, screen } from '@testing-library/react-native';
import { createTenantWithTechnician } from '../support/factories';
import { renderApp, signIn } from '../support/renderApp';

const BAD_CREDENTIALS = 'That email or password is not right.';

it('opens the empty task list after a sign-in', async () => {
  const { technician } = await createTenantWithTechnician();
  await renderApp();

  await signIn(technician);

  expect(await screen.findByText('No tasks assigned')).toBeOnTheScreen();
});

it('shows an error and keeps the email after a wrong password', async () => {
  const { technician } = await createTenantWithTechnician();
  await renderApp();

  await signIn(technician, 'wrong password');

  expect(await screen.findByText(BAD_CREDENTIALS)).toBeOnTheScreen();
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue(technician.email);
});

it('names the empty fields and sends no request', async () => {
  const app = await renderApp();

  await signIn({ email: ' ' }, '');

  expect(await screen.findByText('Enter your work email.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(app.requests).toEqual([]);
});

it('reveals the password on request', async () => {
  await renderApp();

  fireEvent.press(await screen.findByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('says "Connect to sign in" for as long as there is no network', async () => {
  const app = await renderApp({ isOffline: true });
  await screen.findByText('Connect to sign in');

  app.goOnline();

  expect(screen.queryByText('Connect to sign in')).not.toBeOnTheScreen();
});

it('says "Connect to sign in" when the network does not reach the server', async () => {
  const { technician } = await createTenantWithTechnician();
  const app = await renderApp();
  await app.setFault('offline');

  await signIn(technician);

  expect(await screen.findByText('Connect to sign in')).toBeOnTheScreen();
});

it('says how long to wait after too many failed attempts', async () => {
  const { technician } = await createTenantWithTechnician();
  const app = await renderApp();
  const body = JSON.stringify({ email: technician.email, password: 'wrong password' });
  const options = { method: 'POST', headers: { 'Content-Type': 'application/json' }, body };
  await Promise.all(Array.from({ length: 10 }, () => fetch(`${app.services.apiUrl}/auth/login`, options)));

  await signIn(technician);

  expect(await screen.findByText('Too many tries. Try again in 15 minutes.')).toBeOnTheScreen();
});
