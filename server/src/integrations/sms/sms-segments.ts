/** The default alphabet of 3GPP TS 23.038. A character of the extension table takes two septets. */
const GSM_BASIC_CHARACTERS = new Set(
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?' +
    '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà',
);
const GSM_EXTENSION_CHARACTERS = new Set('\f^{}\\[~]|€');

/** In septets for `gsm7` and in UTF-16 code units for `ucs2`. A concatenation header takes the difference. */
const SEGMENT_CAPACITY = {
  gsm7: { single: 160, concatenated: 153 },
  ucs2: { single: 70, concatenated: 67 },
};

export type SmsEncoding = keyof typeof SEGMENT_CAPACITY;

export interface SegmentedText {
  encoding: SmsEncoding;
  segments: string[];
}

function isGsmCharacter(character: string): boolean {
  return GSM_BASIC_CHARACTERS.has(character) || GSM_EXTENSION_CHARACTERS.has(character);
}

function getCharacterSize(character: string, encoding: SmsEncoding): number {
  if (encoding === 'ucs2') return character.length;
  return GSM_EXTENSION_CHARACTERS.has(character) ? 2 : 1;
}

/** Splits `body` between code points, so that no surrogate pair or escape sequence spans two segments. */
export function splitIntoSegments(body: string): SegmentedText {
  const characters = [...body];
  const encoding = characters.every(isGsmCharacter) ? 'gsm7' : 'ucs2';
  const { single, concatenated } = SEGMENT_CAPACITY[encoding];
  const totalSize = characters.reduce((sum, character) => sum + getCharacterSize(character, encoding), 0);
  if (totalSize <= single) return { encoding, segments: [body] };

  const segments: string[] = [];
  let segment = '';
  let segmentSize = 0;
  for (const character of characters) {
    const size = getCharacterSize(character, encoding);
    if (segmentSize + size > concatenated) {
      segments.push(segment);
      segment = '';
      segmentSize = 0;
    }
    segment += character;
    segmentSize += size;
  }
  return { encoding, segments: [...segments, segment] };
}
