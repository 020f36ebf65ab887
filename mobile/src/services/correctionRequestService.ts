import { describeCorrectionRequest } from '../api/syncPayloads';
import type { Transaction } from '../db/database';
import { insertCorrectionRequest, loadViewRecords } from '../db/recordRepository';
import { buildAssignmentView } from '../domain/assignmentViews';
import { toLocalDate } from '../domain/companyTime';
import { resolveProposal, type ProposalInput } from '../domain/correctionProposal';
import { findCorrectionTarget, getTimeEntryId } from '../domain/correctionTargets';
import { isOpen, normalizeNote } from '../domain/timerState';
import type { CorrectionReason, CorrectionRequest, CorrectionTarget } from '../domain/types';
import { getViewContext, reportError, type SessionContext } from './context';
import { enqueueChanges } from './sync/enqueueChanges';
import type { SyncService } from './sync/syncService';
import type { TimerService } from './timerService';

export type CorrectionRequestInput = ProposalInput & { reason: CorrectionReason; note: string };

export type CorrectionRequestResult = 'ok' | 'invalid' | 'storage_failed';

export function createCorrectionRequestService(
  context: SessionContext,
  sync: SyncService,
  timer: TimerService,
) {
  const { device, database } = context;

  function buildRequest(
    target: CorrectionTarget,
    input: CorrectionRequestInput,
  ): CorrectionRequest | null {
    const time = getViewContext(context);
    const proposal = resolveProposal(target, input, time);
    if (proposal.error !== null) return null;
    return {
      id: device.createId(),
      assignmentId: target.timeEntry ? target.timeEntry.assignmentId : target.viewId,
      timeEntryId: getTimeEntryId(target),
      site: target.site,
      date: toLocalDate(proposal.startedAt, time.utcOffsets),
      reason: input.reason,
      startedAt: proposal.startedAt,
      stoppedAt: proposal.stoppedAt,
      note: normalizeNote(input.note),
      status: 'pending',
      declineReason: null,
      createdAt: time.now,
      isUnsent: true,
    };
  }

  /** Returns false if the stored view no longer allows the request, as after a double tap. */
  async function storeRequest(
    tx: Transaction,
    viewId: string,
    request: CorrectionRequest,
  ): Promise<boolean> {
    const records = await loadViewRecords(tx, [viewId]);
    const view = buildAssignmentView(viewId, records, getViewContext(context));
    const target = findCorrectionTarget(view?.correctionTargets ?? [], request.timeEntryId);
    if (!target?.reasons.includes(request.reason)) return false;
    await insertCorrectionRequest(tx, request);
    await enqueueChanges(tx, device, [describeCorrectionRequest(request)]);
    return true;
  }

  return {
    /** Also stops an open entry, so that the next assignment can be started. */
    async requestCorrection(
      target: CorrectionTarget,
      input: CorrectionRequestInput,
    ): Promise<CorrectionRequestResult> {
      const request = context.isClosed() ? null : buildRequest(target, input);
      if (!request || !target.reasons.includes(input.reason)) return 'invalid';
      const { viewId, timeEntry } = target;
      if (timeEntry && isOpen(timeEntry)) {
        let isStored = false;
        const { status } = await timer.stopTimeEntry(timeEntry.id, '', async tx => {
          isStored = await storeRequest(tx, viewId, request);
        });
        if (status === 'storage_failed') return status;
        if (status === 'ok') return isStored ? 'ok' : 'invalid';
      }
      try {
        const isStored = await database.runTransaction(tx => storeRequest(tx, viewId, request));
        if (!isStored) return 'invalid';
      } catch (error) {
        reportError(context, error);
        return 'storage_failed';
      }
      await context.onRecordsChanged();
      sync.requestSync();
      return 'ok';
    },
  };
}
