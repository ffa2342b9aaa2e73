import { screen } from '@testing-library/react-native';
import { pressButton } from '../../support/homeSteps';
import { renderTaskDetail, typeText, waitForTaskRow } from './taskDetailActions';

it('asks about the sign of a positive reading, and corrects it in one tap', async () => {
  await renderTaskDetail({ type: 'install' });

  await typeText('Light level at the ONT', '19.4');
  await screen.findByText('Did you mean \u221219.4 dBm?');
  await pressButton('Use \u221219.4');

  expect(screen.getByLabelText('Light level at the ONT')).toHaveDisplayValue('-19.4');
  expect(screen.getByText('Good')).toBeOnTheScreen();
});

it('changes the sign with its sign control', async () => {
  await renderTaskDetail({ type: 'install' });

  await typeText('Light level at the ONT', '26.1');
  await pressButton('Switch between plus and minus');

  expect(screen.getByText('Marginal')).toBeOnTheScreen();
});

it('warns about a reading outside the acceptable range and still completes', async () => {
  const fields = { downloadMbps: '938', dropType: 'buried', ontLocation: 'Garage' };
  const { task } = await renderTaskDetail({ type: 'install', fields });

  await typeText('Light level at the ONT', '-31');
  await screen.findByText('Out of range');
  await pressButton('Complete');

  await waitForTaskRow(task, { status: 'completed', fields: { opticalPowerDbm: '-31' } });
});
