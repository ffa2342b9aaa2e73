import { once } from 'node:events';
import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express from 'express';
import { ROOT_DIRECTORY } from '../../../dev/scripts/prerequisites';
import { runExpoExport } from '../runExpoExport';

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** Exports the preview to `outputDirectory`, which is relative to dev/, and returns its absolute path. */
export async function exportPreview(outputDirectory: string, options: string[] = []): Promise<string> {
  const exportDirectory = path.join(DEV_DIRECTORY, outputDirectory);
  if (!process.env.REUSE_EXPORT || !existsSync(path.join(exportDirectory, 'index.html')))
    await runExpoExport(DEV_DIRECTORY, ['--platform', 'web', '--output-dir', exportDirectory, ...options]);
  return exportDirectory;
}

/** Serves an export at the URL that `PreviewApp` opens. Returns the function that stops the server. */
export async function servePreview(exportDirectory: string): Promise<() => void> {
  const server = express().use(express.static(exportDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.TEST_PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}
