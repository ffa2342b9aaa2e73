import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { expoSmsComposer } from '@/services/platform/expoSmsComposer';

jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

const composeText = () => expoSmsComposer.composeText('+12025550143', 'I am outside.');

beforeEach(() => jest.mocked(isAvailableAsync).mockResolvedValue(true));

it("opens the composer with the number and the body, and returns the composer's result", async () => {
  jest.mocked(sendSMSAsync).mockResolvedValue({ result: 'cancelled' });

  expect(await composeText()).toBe('cancelled');
  expect(sendSMSAsync).toHaveBeenCalledWith('+12025550143', 'I am outside.');
});

it('returns "unavailable" if the phone cannot send texts', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);

  expect(await composeText()).toBe('unavailable');
});

it('returns "failed" if the composer rejects', async () => {
  jest.mocked(sendSMSAsync).mockRejectedValue(new Error('The send failed.'));

  expect(await composeText()).toBe('failed');
});
