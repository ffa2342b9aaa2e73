import assert from 'node:assert';
import fc from 'fast-check';
import { canResend } from '@/services/queue/queueRules';
import {
  advanceTime,
  installFakeClock,
  SEND_TIMEOUT_MS,
  Simulation,
  waitUntilIdle,
} from '../support/Simulation';
import { SUBSCRIBER_ID } from './FormSteps';
import { SafetyChecker } from './SafetyChecker';
import { Scenario } from './Scenario';
import { scenarioSteps } from './steps';

const SCENARIO_COUNT = Number(process.env.QUEUE_SCENARIO_COUNT ?? 150);
const SEED = Number(process.env.QUEUE_SEED ?? 1);
const MAX_RECOVERY_ROUND_COUNT = 100;

/** Relaunches a killed app and signs the user in again, as the user would. */
async function reopenApp(app: Simulation) {
  while (app.disk.isAppKilled || !app.account) {
    if (app.disk.isAppKilled) await app.launchApp();
    else void app.sessionManager.startSession(app.server.createSession('sam'));
    await waitUntilIdle();
  }
}

/** A step is not awaited: its request may be held, or the app may be killed, while later steps run. */
async function runStep(app: Simulation, scenario: Scenario, [name, ...parameters], errors: unknown[]) {
  // Each action gets its own time, which identifies it on the server.
  jest.setSystemTime(Date.now() + 1);
  const result = Promise.resolve(scenario[name](...parameters)).catch((error) => errors.push(error));
  await (name === 'advanceTime' ? result : waitUntilIdle());
  await reopenApp(app);
}

/** Ends the faults, and takes the way out that each banner offers. */
async function recoverQueue(app: Simulation) {
  app.disk.killAppAfter(Infinity);
  app.network.clearFaults();
  app.network.releaseResponses();
  app.account.handleForeground();
  await waitUntilIdle();

  for (let roundIndex = 0; roundIndex < MAX_RECOVERY_ROUND_COUNT; roundIndex++) {
    await reopenApp(app);
    const [change] = await app.listChanges();
    if (!change) return;
    const { queue } = app.account;
    if (change.state === 'unconfirmed') await queue.redoChange(change);
    else if (canResend(change)) await queue.retryProcess(change);
    else if (change.state === 'failed') await queue.discardProcess(change);
    else await advanceTime(SEND_TIMEOUT_MS);
    await waitUntilIdle();
  }
  assert.fail(`The queue is not empty after ${MAX_RECOVERY_ROUND_COUNT} rounds without a fault.`);
}

async function assertConvergence(app: Simulation) {
  // A stalled request holds the next sync until its timeout.
  let isRefreshed = false;
  void app.account.refreshRecords().then(() => (isRefreshed = true));
  await waitUntilIdle();
  if (!isRefreshed) await advanceTime(SEND_TIMEOUT_MS);
  await reopenApp(app);

  const { tasks, tickets, subscribers } = app.server;
  for (const [type, records] of [
    ['task', tasks],
    ['ticket', tickets],
    ['subscriber', subscribers],
  ] as const)
    for (const [id, record] of records) expect((await app.findView(id, type))?.record).toEqual(record);
}

async function runScenario(steps) {
  const app = new Simulation();
  const scenario = new Scenario(app);
  const checker = new SafetyChecker(app, scenario);
  const errors = [];
  try {
    app.server.addTask('open-task', { status: 'open' });
    app.server.addTask('started-task');
    app.server.addSubscriber(SUBSCRIBER_ID);
    app.server.addTicket('stored-ticket', { subscriberId: SUBSCRIBER_ID });
    await app.launchApp();
    await reopenApp(app);
    for (const step of steps) {
      await runStep(app, scenario, step, errors);
      assert.ifError(errors[0]);
      await checker.assertProperties();
    }

    await recoverQueue(app);
    app.network.deliverLateRequests();
    await assertConvergence(app);
    await checker.assertProperties();
  } finally {
    await app.close();
  }
}

beforeAll(installFakeClock);

it(
  `keeps every queue property in ${SCENARIO_COUNT} scenarios with seed ${SEED}`,
  () => fc.assert(fc.asyncProperty(scenarioSteps, runScenario), { numRuns: SCENARIO_COUNT, seed: SEED }),
  60_000 + SCENARIO_COUNT * 1000,
);
