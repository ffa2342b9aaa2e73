import type { ChangeSummary } from '@/hooks/queue/changeSummaries';
import { i18n } from '@/locales/i18n';
import type { TextPayload } from '@/services/queue/definitions/textDefinitions';
import { isChangeOfKind } from '@/services/queue/processDefinitions';
import { canResend } from '@/services/queue/queueRules';
import { canSendToOffice } from '@/services/queue/unsentWork';
import type { UnsentChange } from '@/types/queue';
import { requiresEditing, type Remedy } from '@/utils/queue/describeProblem';
import { getKindPresentation } from './processKinds';

export function isServiceText(change: UnsentChange): change is UnsentChange<TextPayload> {
  return isChangeOfKind(change, 'text') && change.payload.channel === 'service';
}

/** True if a form can edit the failed process, and different input could make it succeed. */
export function canEdit({ change, problem }: ChangeSummary): boolean {
  const hasEditor = getKindPresentation(change).openEditor !== null;
  return hasEditor && canResend(change) && problem !== null && requiresEditing(problem.remedy);
}

/** Never suggests an action that the process does not offer. */
function chooseRemedy(summary: ChangeSummary, remedy: Remedy): Remedy | 'keepValue' | 'noAttemptsLeft' {
  if (canSendToOffice(summary.change)) return 'sendToOffice';
  if (!canResend(summary.change)) return 'noAttemptsLeft';
  if (remedy === 'chooseValue' && !canEdit(summary)) return 'keepValue';
  return requiresEditing(remedy) && !canEdit(summary) ? 'retry' : remedy;
}

/** Says why the process failed and what to do next. */
export function formatFailureMessage(summary: ChangeSummary): string {
  const { reason = i18n.t('queue.reason.other'), remedy = 'retry' } = summary.problem ?? {};
  return `${reason} ${i18n.t(`queue.remedy.${chooseRemedy(summary, remedy)}`)}`;
}
