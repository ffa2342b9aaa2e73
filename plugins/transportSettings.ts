import { isIP } from 'node:net';

const DIGEST_BYTES = 32;
const MIN_PIN_COUNT = 2;

export interface TransportSettings {
  hostname: string;
  /** SHA-256 digests of SubjectPublicKeyInfo, in base64. */
  pins: string[];
}

function parseHostname(apiUrl: string): string {
  const url = URL.canParse(apiUrl) ? new URL(apiUrl) : undefined;
  // iOS applies pins to domain names only.
  if (url?.protocol !== 'https:' || isIP(url.hostname.replace(/^\[|\]$/g, ''))) {
    throw new Error(
      `EXPO_PUBLIC_API_URL is "${apiUrl}"; expected an https URL with a domain name. For a development build, set APP_VARIANT=development.`,
    );
  }
  return url.hostname;
}

function isValidPin(pin: string): boolean {
  const digest = Buffer.from(pin, 'base64');
  return digest.length === DIGEST_BYTES && digest.toString('base64') === pin;
}

function parsePins(pinList: string): string[] {
  const pins = [...new Set(pinList.split(',').map((pin) => pin.trim()))];
  if (pins.length < MIN_PIN_COUNT || !pins.every(isValidPin)) {
    throw new Error(
      `API_PUBLIC_KEY_PINS is "${pinList}"; expected at least ${MIN_PIN_COUNT} distinct SHA-256 digests in base64, comma-separated. See docs/security.md.`,
    );
  }
  return pins;
}

export function readTransportSettings(environment: NodeJS.ProcessEnv): TransportSettings {
  return {
    hostname: parseHostname(environment.EXPO_PUBLIC_API_URL ?? ''),
    pins: parsePins(environment.API_PUBLIC_KEY_PINS ?? ''),
  };
}
