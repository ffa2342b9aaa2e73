import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  createSubscriber,
  createTask,
  createTaskNote,
  createTenantWithTechnician,
} from '../../support/factories';
import { pressButton } from '../../support/homeSteps';
import { renderApp } from '../../support/renderApp';
import { openTask, renderTaskDetail } from './taskDetailActions';

it("says that the subscriber's account is suspended", async () => {
  const { tenant, technician } = await createTenantWithTechnician();
  const subscriber = await createSubscriber(tenant, { status: 'suspended' });
  await createTask(technician, { type: 'repair', subscriberId: subscriber.id });
  await renderApp({ user: technician });

  await openTask();

  expect(screen.getByText('Suspended')).toBeOnTheScreen();
});

it("hides the footer's caption while the keyboard is open", async () => {
  const originalImplementation = useKeyboardState.getMockImplementation();
  useKeyboardState.mockImplementation((selectState) => selectState({ isVisible: true, height: 260 }));

  await renderTaskDetail();
  const caption = screen.queryByText('Completing is final.');
  useKeyboardState.mockImplementation(originalImplementation);

  expect(caption).toBeNull();
});

describe('a task with 12 notes', () => {
  const listNoteTexts = () => screen.getAllByText(/^Visit \d+$/).map((text) => text.props.children);

  beforeEach(async () => {
    const { technician } = await createTenantWithTechnician();
    const task = await createTask(technician);
    for (let visitNumber = 1; visitNumber <= 12; visitNumber++)
      await createTaskNote(task, { body: `Visit ${visitNumber}` });
    await renderApp({ user: technician });
    await openTask();
  });

  it('renders only the newest five', () => {
    expect(listNoteTexts()).toEqual(['Visit 8', 'Visit 9', 'Visit 10', 'Visit 11', 'Visit 12']);
  });

  it('lists all of them on request, newest first', async () => {
    await pressButton('Show all notes');

    const rows = await screen.findAllByTestId('note');
    expect(rows[0]).toHaveTextContent(/Visit 12$/);
    expect(rows[5]).toHaveTextContent(/Visit 7$/);
  });
});
