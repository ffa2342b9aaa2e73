import { Linking, Platform } from 'react-native';

/** Both links open the platform's maps app, or the browser when that app is not installed. */
const DIRECTIONS_URL_PREFIX =
  Platform.OS === 'ios'
    ? 'https://maps.apple.com/?daddr='
    : 'https://www.google.com/maps/dir/?api=1&destination=';

export async function openDirections(address: string): Promise<void> {
  await Linking.openURL(DIRECTIONS_URL_PREFIX + encodeURIComponent(address));
}

export async function callNumber(phone: string): Promise<void> {
  // Only the first number is dialled: `phone` may go on with an extension or a remark.
  const [number] = /\+?\d[\d\s().-]*/.exec(phone) ?? [];
  if (!number) throw new Error('`phone` contains no digits.');
  await Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`);
}
