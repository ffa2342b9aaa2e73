import { screen, waitFor } from '@testing-library/react-native';
import { createTask, createTenantWithTechnician } from '../support/factories';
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

it('has the stored tasks in the first render of Home after a restart', async () => {
  const { technician } = await createTenantWithTechnician();
  await createTask(technician);
  const app = await renderApp({ user: technician });
  await screen.findAllByText('Dana Okafor');

  app.restart();

  const tasksBesideTabs = await waitFor(
    () => {
      screen.getByRole('tab', { name: /More/ });
      return screen.queryAllByText('Dana Okafor');
    },
    { interval: 1 },
  );
  expect(tasksBesideTabs).not.toHaveLength(0);
});
