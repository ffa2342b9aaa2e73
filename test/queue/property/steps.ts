import fc from 'fast-check';
import { INTERNAL_ERROR, PORTAL_PAGE, RATE_LIMITED } from '../support/NetworkModel';

export const TASK_IDS = ['open-task', 'started-task'];

const taskId = fc.constantFrom(...TASK_IDS);
const field = fc.constantFrom('resolution', 'hazards');
/** Selects one of the changes that the action applies to, modulo their count. */
const changeIndex = fc.nat(1);
const fault = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.constantFrom('lost_request', 'lost_response', 'late_request', 'held_response', 'stall'),
  },
  { weight: 1, arbitrary: fc.constantFrom('gateway_timeout', RATE_LIMITED, INTERNAL_ERROR, PORTAL_PAGE) },
);

function defineStep(weight: number, name: string, ...parameters: fc.Arbitrary<unknown>[]) {
  return { weight, arbitrary: fc.tuple(fc.constant(name), ...parameters) };
}

/** A step is the name of a `Scenario` method, followed by its arguments. */
const step = fc.oneof(
  defineStep(6, 'addNote', taskId),
  defineStep(6, 'updateField', taskId, field),
  defineStep(3, 'advanceTask', taskId),
  defineStep(3, 'retypeNote', taskId),
  defineStep(3, 'redoChange', changeIndex),
  defineStep(3, 'dismissChange', changeIndex),
  defineStep(3, 'retryProcess', changeIndex),
  defineStep(2, 'editProcess', changeIndex),
  defineStep(3, 'discardProcess', changeIndex),
  defineStep(1, 'sendToOffice', changeIndex),
  defineStep(1, 'signOut'),

  defineStep(8, 'planFault', fc.constant('write'), fault, fc.constantFrom(1, 1, 1, 3)),
  defineStep(2, 'planFault', fc.constantFrom('outcome', 'health', 'sync'), fault, fc.constant(1)),
  defineStep(2, 'rejectWrites', fc.constantFrom(1, 3)),
  defineStep(3, 'startSlowRead', fc.option(taskId)),
  defineStep(3, 'releaseResponses'),
  defineStep(2, 'deliverLateRequests'),
  defineStep(3, 'toggleConnection'),
  defineStep(1, 'toggleSuspension'),
  defineStep(2, 'advanceTime', fc.constantFrom(10_000, 30_000)),
  defineStep(2, 'killApp', fc.oneof(fc.constant(0), fc.nat(40))),
  defineStep(1, 'expireSessions'),
  defineStep(2, 'editAsOffice', taskId, field),
  defineStep(1, 'closeAsOffice', taskId, fc.constantFrom('cancel', 'complete')),
);

export const scenarioSteps = fc.array(step, { maxLength: 30, size: 'max' });
