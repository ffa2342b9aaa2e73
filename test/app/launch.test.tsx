import { screen, waitFor } from '@testing-library/react-native';
import { createTenantWithTechnician } from '../support/factories';
import { renderApp } from '../support/renderApp';

it('syncs at launch when a session is stored', async () => {
  const { technician } = await createTenantWithTechnician();

  const app = await renderApp({ user: technician });

  await waitFor(() => expect(app.requests).toContainEqual(expect.stringMatching(/^GET \/sync/)));
});

it('stays signed in across a restart with no network', async () => {
  const { technician } = await createTenantWithTechnician();
  const app = await renderApp({ user: technician, isOffline: true });

  app.restart();

  expect(await screen.findByRole('tab', { name: /More/ })).toBeOnTheScreen();
});
