import fc from 'fast-check';
import { INTERNAL_ERROR, PORTAL_PAGE, RATE_LIMITED } from '../support/NetworkModel';

const taskId = fc.constantFrom('open-task', 'started-task');
/** Selects one of the tickets, modulo their count. */
const ticketIndex = fc.nat(1);
const priority = fc.constantFrom('low', 'normal', 'high');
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

const TASK_STEPS = [
  defineStep(6, 'addTaskNote', taskId),
  defineStep(6, 'updateField', taskId, field),
  defineStep(3, 'advanceTask', taskId),
  defineStep(3, 'retypeNote', taskId),
  defineStep(3, 'swapOnt', taskId),
  defineStep(3, 'escalateTask', taskId),
  defineStep(1, 'sendToOffice', changeIndex),
  defineStep(3, 'startSlowRead', taskId),
  defineStep(2, 'editAsOffice', taskId, field),
  defineStep(1, 'closeAsOffice', taskId, fc.constantFrom('cancel', 'complete')),
];

const TICKET_AND_TEXT_STEPS = [
  defineStep(5, 'createTicket'),
  defineStep(6, 'addTicketNote', ticketIndex),
  defineStep(5, 'changePriority', ticketIndex, priority),
  defineStep(6, 'sendText'),
  defineStep(2, 'reprioritizeAsOffice', ticketIndex, priority),
];

const COMMON_STEPS = [
  defineStep(3, 'redoChange', changeIndex),
  defineStep(3, 'dismissChange', changeIndex),
  defineStep(3, 'retryProcess', changeIndex),
  defineStep(2, 'editProcess', changeIndex),
  defineStep(3, 'discardProcess', changeIndex),
  defineStep(1, 'signOut'),

  defineStep(8, 'planFault', fc.constant('write'), fault, fc.constantFrom(1, 1, 1, 3)),
  defineStep(2, 'planFault', fc.constantFrom('outcome', 'health', 'sync'), fault, fc.constant(1)),
  defineStep(2, 'rejectWrites', fc.constantFrom(1, 3)),
  defineStep(1, 'startSlowRead', fc.constant(null)),
  defineStep(3, 'releaseResponses'),
  defineStep(2, 'deliverLateRequests'),
  defineStep(3, 'toggleConnection'),
  defineStep(1, 'toggleSuspension'),
  defineStep(2, 'advanceTime', fc.constantFrom(10_000, 30_000)),
  defineStep(2, 'killApp', fc.oneof(fc.constant(0), fc.nat(40))),
  defineStep(1, 'expireSessions'),
];

function generateSteps(formSteps: typeof COMMON_STEPS) {
  return fc.array(fc.oneof(...formSteps, ...COMMON_STEPS), { maxLength: 30, size: 'max' });
}

/**
 * A step is the name of a `Scenario` method, followed by its arguments. Most scenarios keep to one group of
 * forms, so that their few steps meet on the same record.
 */
export const scenarioSteps = fc.oneof(
  { weight: 3, arbitrary: generateSteps(TASK_STEPS) },
  { weight: 2, arbitrary: generateSteps(TICKET_AND_TEXT_STEPS) },
  { weight: 1, arbitrary: generateSteps([...TASK_STEPS, ...TICKET_AND_TEXT_STEPS]) },
);
