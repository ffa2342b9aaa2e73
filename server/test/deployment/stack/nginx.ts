import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { waitUntilListening } from '../ports.js';

const SAMPLE_CONFIGURATION_URL = new URL('../../../../docs/samples/nginx.conf', import.meta.url);

/** Writes a self-signed certificate for 127.0.0.1 under the names that the sample configuration uses. */
export function createCertificate(directory) {
  const [certificatePath, keyPath] = ['certificate.pem', 'key.pem'].map((name) => join(directory, name));
  const options =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=demarc -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...options.split(' '), '-out', certificatePath, '-keyout', keyPath], {
    stdio: 'pipe',
  });
  return { certificatePath, keyPath };
}

/** Runs the documented configuration on loopback, with its files in `directory`. */
export async function startNginx(directory, port, [firstInstancePort, secondInstancePort]) {
  const sample = (await readFile(SAMPLE_CONFIGURATION_URL, 'utf8'))
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replaceAll(':3001;', `:${firstInstancePort};`)
    .replaceAll(':3002;', `:${secondInstancePort};`)
    .replaceAll(/\/etc\/demarc|\/var\/log\/nginx/g, directory);
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${name};`,
  );
  const configurationPath = join(directory, 'nginx.conf');
  await writeFile(
    configurationPath,
    `daemon off; master_process off; pid nginx.pid; events {} http { ${temporaryPaths.join(' ')}\n${sample} }`,
  );

  const child = spawn('/usr/sbin/nginx', ['-p', directory, '-e', 'stderr', '-c', configurationPath], {
    stdio: 'inherit',
  });
  await waitUntilListening(port);
  return {
    readLogs: async () =>
      (
        await Promise.all(['access', 'error'].map((name) => readFile(join(directory, `demarc-${name}.log`))))
      ).join(''),
    stop: () => child.kill() && once(child, 'exit'),
  };
}
