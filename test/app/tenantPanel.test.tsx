import { fireEvent, screen } from '@testing-library/react-native';
import { createTenantWithTechnician, createUser, updateRow } from '../support/factories';
import { createGroup } from '../support/factories/events';
import { createStaffedTenant } from '../support/factories/signOn';
import { openTab, pressButton } from '../support/homeSteps';
import { renderApp } from '../support/renderApp';

async function openPanel(admin, options = {}) {
  const app = await renderApp({ user: admin, ...options });
  await openTab('More');
  await pressButton(/^Tenant/);
  return app;
}

it('shows the settings, the groups and the users', async () => {
  await openPanel(await createStaffedTenant());

  expect(await screen.findByText('America/Chicago')).toBeOnTheScreen();
  expect(screen.getAllByText('On')).toHaveLength(2);
  expect(screen.getByText('Groups · 4')).toBeOnTheScreen();
  expect(screen.getByText('Harbor, North ring')).toBeOnTheScreen();
});

it('lists the groups in the order of their numbers', async () => {
  const admin = await createStaffedTenant();
  for (const number of [100, 10, 2]) await createGroup({ id: admin.tenantId }, `Cabinet ${number}`);

  await openPanel(admin);

  const labels = await screen.findAllByText(/^Cabinet/);
  expect(labels.map(({ props }) => props.children)).toEqual(['Cabinet 2', 'Cabinet 10', 'Cabinet 100']);
});

it('is not offered to a technician', async () => {
  const { technician } = await createTenantWithTechnician();
  await renderApp({ user: technician });

  await openTab('More');

  expect(screen.queryByRole('button', { name: /^Tenant/ })).not.toBeOnTheScreen();
});

it('lists only the members of the selected group', async () => {
  await openPanel(await createStaffedTenant());

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Harbor' }));

  expect(screen.getByText('Sam Whitaker')).toBeOnTheScreen();
  expect(screen.queryByText('Noor Khalil')).not.toBeOnTheScreen();
});

it('renders only the visible rows of 500 users', async () => {
  await openPanel(await createStaffedTenant(497));

  await screen.findByText('Users · 500');

  expect((await screen.findAllByText(/^Zoë/)).length).toBeLessThan(100);
});

it('finds a user by name, ignoring case and accents', async () => {
  await openPanel(await createStaffedTenant(10));

  fireEvent.changeText(await screen.findByLabelText('Search by name or email'), 'NÖOR kh');

  expect(screen.getByText('Users · 1')).toBeOnTheScreen();
  expect(screen.getByText('Noor Khalil')).toBeOnTheScreen();
});

it('finds a name with an apostrophe when the keyboard types a curly one', async () => {
  const admin = await createStaffedTenant(10);
  await createUser({ id: admin.tenantId }, { name: "Søren O'Brien" });
  await openPanel(admin);

  fireEvent.changeText(await screen.findByLabelText('Search by name or email'), 'soren o’brien');

  expect(screen.getByText("Søren O'Brien")).toBeOnTheScreen();
});

it('loads once the connection returns', async () => {
  const app = await openPanel(await createStaffedTenant(), { isOffline: true });
  await screen.findByText(/Connect to see your tenant/);

  app.goOnline();

  expect(await screen.findByText('Noor Khalil')).toBeOnTheScreen();
});

it('explains the refusal to a user who is no longer an administrator', async () => {
  const admin = await createStaffedTenant();
  const app = await openPanel(admin, { isOffline: true });
  await updateRow('users', admin, { role: 'office' });

  app.goOnline();

  expect(await screen.findByText('For administrators only')).toBeOnTheScreen();
});
