import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Creates a temporary `MEDIA_DIRECTORY`. */
export function createMediaDirectory(): { path: string; remove(): void } {
  const path = mkdtempSync(join(tmpdir(), 'demarc-media-'));
  return { path, remove: () => rmSync(path, { recursive: true, force: true }) };
}
