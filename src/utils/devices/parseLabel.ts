/** Each value yields up to three candidates. With the unconverted payload they fit the server's limit of 20. */
const MAX_VALUE_COUNT = 6;

const FORMAT_06_HEADER = '[)>';
/** Keyboard-wedge scanners can spell out the control characters. */
const FORMAT_06_SEPARATOR = /[\x04\x1d\x1e]|<(?:EOT|GS|RS)>/;
/** The ANSI MH10.8.2 data identifiers of a serial number (S) and a MAC address (23S). */
const FORMAT_06_IDENTIFIER_FIELD = /^(?:S|23S)(.+)$/;
const CAPTIONED_VALUE =
  /\b(?:S\/?N|FSAN|SERIAL(?: (?:NO\.?|NUMBER))?|MAC(?: (?:ID|ADDRESS))?)[\s:=#]+([^\s,;]+)/gi;

const PON_SERIAL = /^[A-Z]{4}[0-9A-F]{8}$/;
const HEX_PON_SERIAL = /^[0-9A-F]{16}$/;
const MAC_ADDRESS = /^[0-9A-F]{12}$/;
/** The server refuses U+0000 and unpaired surrogates. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Matches anywhere, because a keyboard-wedge scanner appends to the text that is already in the input. */
export function hasWifiPayload(text: string): boolean {
  return /WIFI:/i.test(text);
}

function extractValues(text: string): string[] {
  if (text.startsWith(FORMAT_06_HEADER)) {
    return text
      .split(FORMAT_06_SEPARATOR)
      .flatMap((field) => FORMAT_06_IDENTIFIER_FIELD.exec(field)?.[1]?.trim() ?? []);
  }
  const captionedValues = [...text.matchAll(CAPTIONED_VALUE)].flatMap((match) => match[1] ?? []);
  return captionedValues.length > 0 ? captionedValues : [text];
}

function encodeVendorId(ponSerial: string): string {
  const hexPairs = [...ponSerial.slice(0, 4)].map((letter) => letter.charCodeAt(0).toString(16));
  return hexPairs.join('').toUpperCase() + ponSerial.slice(4);
}

function decodeVendorId(hexPonSerial: string): string {
  const vendorId = hexPonSerial.slice(0, 8).replace(/../g, (pair) => String.fromCharCode(parseInt(pair, 16)));
  return vendorId + hexPonSerial.slice(8);
}

/** Lists the other spellings that `value` has if it is a PON serial or a MAC address. */
function listSpellings(value: string): string[] {
  const compactValue = value.replace(/[\s:.-]/g, '').toUpperCase();
  if (PON_SERIAL.test(compactValue)) return [compactValue, encodeVendorId(compactValue)];
  if (HEX_PON_SERIAL.test(compactValue)) {
    const ponSerial = decodeVendorId(compactValue);
    return PON_SERIAL.test(ponSerial) ? [compactValue, ponSerial] : [compactValue];
  }
  return MAC_ADDRESS.test(compactValue) ? [compactValue] : [];
}

/**
 * Lists the identifiers that a scanned or typed label may stand for, each of at most `maxLength` characters.
 * The first is the one to display. A Wi-Fi payload, which holds a password, has none.
 */
export function parseLabel(payload: string, maxLength: number): string[] {
  if (hasWifiPayload(payload)) return [];
  const text = payload.trim();
  const values = extractValues(text).slice(0, MAX_VALUE_COUNT);
  const candidates = [...values, text, ...values.flatMap(listSpellings)].filter(
    (candidate) => candidate !== '' && candidate.length <= maxLength && !UNSTORABLE_CHARACTER.test(candidate),
  );
  return [...new Set(candidates)];
}
