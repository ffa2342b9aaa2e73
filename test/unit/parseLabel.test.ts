import fc from 'fast-check';
import { hasWifiPayload, parseLabel } from '@/utils/devices/parseLabel';

const MAX_LENGTH = 100;
const MAX_IDENTIFIER_COUNT = 20;
const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 };

const ponSerials = fc.stringMatching(/^[A-Z]{4}[0-9A-F]{8}$/);
const fragments = fc.oneof(
  fc.string({ unit: 'binary' }),
  ponSerials.map((serial) => `;SN:${serial.toLowerCase()};`),
  fc.constantFrom('[)>', '\x1dS', '\x1e', 'MAC ', '\0', '\ud800', ' ', '\r\n'),
);
const payloads = fc.array(fragments, { maxLength: 40, size: 'max' }).map((parts) => parts.join(''));

it('gives only identifiers that the server accepts', () => {
  const property = fc.property(payloads, (payload) => {
    const identifiers = parseLabel(payload, MAX_LENGTH);

    expect(identifiers.length).toBeLessThanOrEqual(MAX_IDENTIFIER_COUNT);
    for (const identifier of identifiers) {
      expect(identifier).toMatch(/^[^\0]+$/);
      expect(identifier.length).toBeLessThanOrEqual(MAX_LENGTH);
      expect(identifier.isWellFormed()).toBe(true);
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('includes the unconverted value', () => {
  const texts = fc.string({ maxLength: MAX_LENGTH }).filter((text) => text.trim() && !hasWifiPayload(text));
  const property = fc.property(texts, (text) => parseLabel(text, MAX_LENGTH).includes(text.trim()));

  fc.assert(property, PROPERTY_OPTIONS);
});

it('converts between the two spellings of any PON serial', () => {
  const property = fc.property(ponSerials, (serial) => {
    const hexSerial = Buffer.from(serial.slice(0, 4)).toString('hex').toUpperCase() + serial.slice(4);

    expect(parseLabel(serial, MAX_LENGTH)).toContain(hexSerial);
    expect(parseLabel(hexSerial, MAX_LENGTH)).toContain(serial);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('removes the separators of any MAC address', () => {
  const addresses = fc.stringMatching(/^[0-9A-F]{12}$/);
  const property = fc.property(addresses, fc.constantFrom(':', '-', '.', ' '), (address, separator) =>
    parseLabel(address.toLowerCase().match(/../g).join(separator), MAX_LENGTH).includes(address),
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

it('never shortens an alphanumeric value', () => {
  const property = fc.property(fc.stringMatching(/^[0-9A-Z]{1,24}$/), (value) =>
    parseLabel(value, MAX_LENGTH).every((identifier) => identifier === value || !value.includes(identifier)),
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

it('gives nothing for any text that holds a Wi-Fi payload', () => {
  const property = fc.property(payloads, fc.mixedCase(fc.constant('WIFI:')), payloads, (...parts) => {
    expect(parseLabel(parts.join(''), MAX_LENGTH)).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
