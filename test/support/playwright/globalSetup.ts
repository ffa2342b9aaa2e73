import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { ROOT_DIRECTORY } from '../../../dev/scripts/prerequisites';
import { startSharedTestServer } from '../testServer';

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

async function exportPreview() {
  if (process.env.REUSE_EXPORT && existsSync(path.join(EXPORT_DIRECTORY, 'index.html'))) return;
  const options = [
    '--platform',
    'web',
    '--no-minify',
    '--max-workers',
    '2',
    '--output-dir',
    EXPORT_DIRECTORY,
  ];
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: DEV_DIRECTORY,
  });
}

export default async function setUpTests() {
  const [testServer] = await Promise.all([startSharedTestServer(), exportPreview()]);
  const previewServer = express().use(express.static(EXPORT_DIRECTORY)).listen(0, '127.0.0.1');
  await once(previewServer, 'listening');
  process.env.TEST_PREVIEW_URL = `http://127.0.0.1:${previewServer.address().port}`;

  return async () => {
    previewServer.close();
    await testServer.stop();
  };
}
