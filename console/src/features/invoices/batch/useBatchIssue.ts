import { useState } from 'react';
import { isServerFailure } from '../../../api/serverStatus';
import { useApiMutation } from '../../../api/useApiMutation';
import { issueDraft, type IssueResult } from '../issueDraft';
import type { Invoice } from '../queries';

export type IssueOutcome = IssueResult | { error: unknown };

export type BatchIssue = ReturnType<typeof useBatchIssue>;

type BatchRequest = { drafts: Invoice[]; shouldSend: boolean };

/**
 * Issues drafts one at a time, so that their numbers follow the list. A refusal skips one draft; a
 * server failure ends the batch, since each further request would wait for its timeout.
 */
export function useBatchIssue() {
  const [outcomesById, setOutcomesById] = useState<Record<string, IssueOutcome>>({});

  async function issueDrafts({ drafts, shouldSend }: BatchRequest) {
    for (const draft of drafts) {
      const outcome = await issueDraft(draft, shouldSend).catch((error: unknown) => ({ error }));
      setOutcomesById(previous => ({ ...previous, [draft.id]: outcome }));
      if ('error' in outcome && isServerFailure(outcome.error)) return;
    }
  }

  const { mutate, isIdle, isPending } = useApiMutation('invoices_changed', issueDrafts);
  return { startBatch: mutate, hasStarted: !isIdle, isRunning: isPending, outcomesById };
}
