import type { TextRecipient } from '@/types/texts';

/** The server stores a valid number in E.164, and any other value as the provider wrote it. */
const E164_PATTERN = /^\+[1-9]\d{6,14}$/;

/** Returns the problem code with which the server would refuse a text to this subscriber. */
export function findTextRefusal({
  phone,
  status,
}: TextRecipient): 'subscriber_cancelled' | 'phone_number_invalid' | undefined {
  if (status === 'cancelled') return 'subscriber_cancelled';
  return E164_PATTERN.test(phone) ? undefined : 'phone_number_invalid';
}
