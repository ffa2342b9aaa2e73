/** The default alphabet of 3GPP TS 23.038. A character of the extension table takes two septets. */
const GSM_PATTERN = /^[\n\f\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;
const GSM_EXTENSION_PATTERN = /[\f^{}\\[~\]|€]/;

interface TextSize {
  /** In Unicode code points, as the server counts. */
  characterCount: number;
  segmentCount: number;
}

function countSegments(characterSizes: number[], singleCapacity: number, segmentCapacity: number): number {
  const totalSize = characterSizes.reduce((sum, size) => sum + size, 0);
  if (totalSize <= singleCapacity) return Math.ceil(totalSize / singleCapacity);
  let segmentCount = 1;
  let freeCapacity = segmentCapacity;
  for (const size of characterSizes) {
    if (size > freeCapacity) {
      segmentCount += 1;
      freeCapacity = segmentCapacity;
    }
    freeCapacity -= size;
  }
  return segmentCount;
}

/** Measures `body` as it is sent: without outer white space, and with no character split across segments. */
export function measureText(body: string): TextSize {
  const text = body.trim();
  const characters = [...text];
  const segmentCount = GSM_PATTERN.test(text)
    ? countSegments(
        characters.map((character) => (GSM_EXTENSION_PATTERN.test(character) ? 2 : 1)),
        160,
        153,
      )
    : countSegments(
        characters.map((character) => character.length),
        70,
        67,
      );
  return { characterCount: characters.length, segmentCount };
}
