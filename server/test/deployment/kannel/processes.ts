import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { findFreePorts, waitUntilListening } from '../ports.js';

const SAMPLE_CONFIGURATION_URL = new URL('../../../../docs/samples/kannel.conf', import.meta.url);

/** Writes the documented configuration with free ports, temporary directories and a carrier on loopback. */
export async function prepareKannel() {
  const directory = await mkdtemp(join(tmpdir(), 'demarc-kannel-'));
  const configurationPath = join(directory, 'kannel.conf');
  const [adminPort, smsboxPort, sendsmsPort, smscPort] = await findFreePorts(4);
  const configuration = (await readFile(SAMPLE_CONFIGURATION_URL, 'utf8'))
    .replaceAll(/\/var\/(spool|log)\/kannel/g, directory)
    .replace('replace.example.com', '127.0.0.1')
    .replace('admin-port = 13000', `admin-port = ${adminPort}`)
    .replace('smsbox-port = 13001', `smsbox-port = ${smsboxPort}`)
    .replace('sendsms-port = 13013', `sendsms-port = ${sendsmsPort}`)
    .replace('port = 2775', `port = ${smscPort}`);
  await writeFile(configurationPath, configuration);
  await Promise.all(['store', 'reports'].map((name) => mkdir(join(directory, name))));

  const processes = [];
  onTestFinished(async () => {
    await Promise.all(processes.map((child) => child.kill('SIGKILL') && once(child, 'exit')));
    await rm(directory, { recursive: true });
  });

  async function startBox(name, port) {
    processes.push(spawn(`/usr/sbin/${name}`, [configurationPath], { stdio: 'ignore' }));
    await waitUntilListening(port);
  }

  return {
    smscPort,
    sendsmsUrl: `http://127.0.0.1:${sendsmsPort}/cgi-bin/sendsms`,
    async start() {
      await startBox('bearerbox', smsboxPort);
      await startBox('smsbox', sendsmsPort);
    },
    async readLogs() {
      const logs = ['bearerbox.log', 'smsbox.log'].map((name) => readFile(join(directory, name), 'utf8'));
      return (await Promise.all(logs)).join('');
    },
  };
}
