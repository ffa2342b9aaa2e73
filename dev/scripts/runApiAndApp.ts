import { parseArgs } from 'node:util';
import { concurrently } from 'concurrently';
import { ROOT_DIRECTORY } from './prerequisites';

const PHONE_INSTRUCTIONS = {
  loopback: 'run this command again with "-- --lan", which opens both servers to your network',
  lan: 'open the Demarc development build on the same network and enter the address that Expo prints',
};

/**
 * Runs `apiCommand`, which must listen on `HOST` and `PORT`, beside Expo's development server. Both stop on
 * Ctrl-C, or when either exits.
 */
export async function runApiAndApp(apiCommand: string, workingDirectory: string): Promise<void> {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const apiPort = process.env.PORT ?? '3000';
  const appPort = process.env.APP_PORT ?? '8081';
  console.log(`
API              http://localhost:${apiPort}
Browser preview  http://localhost:${appPort} (one tab, in a phone-sized window)
Phone            ${PHONE_INSTRUCTIONS[isLan ? 'lan' : 'loopback']}
Faults           curl -X PUT http://localhost:${apiPort}/dev/faults/slow (or offline, conflict, none)
Press Ctrl-C to stop.
`);

  const { result } = concurrently(
    [
      {
        name: 'api',
        command: apiCommand,
        cwd: workingDirectory,
        env: {
          HOST: isLan ? '0.0.0.0' : '127.0.0.1',
          PORT: apiPort,
          LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
        },
      },
      {
        name: 'app',
        command: `expo start dev --dev-client ${isLan ? '--lan' : '--localhost'} --port ${Number(appPort)}`,
        cwd: ROOT_DIRECTORY,
        env: { EXPO_PUBLIC_API_PORT: apiPort },
      },
    ],
    { killOthersOn: ['success', 'failure'] },
  );
  await result.catch(() => (process.exitCode = 1));
}
