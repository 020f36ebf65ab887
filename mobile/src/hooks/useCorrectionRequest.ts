import { useState } from 'react';
import { hasOpenEntry } from '../domain/assignmentViews';
import {
  getDefaultProposal,
  resolveProposal,
  type ProposalInput,
} from '../domain/correctionProposal';
import type { AssignmentView, CorrectionReason } from '../domain/types';
import type {
  CorrectionRequestInput,
  CorrectionRequestResult,
} from '../services/correctionRequestService';
import { useViewContext } from './useCompanyTime';
import { useServices } from './useServices';

export function useCorrectionRequest(view: AssignmentView) {
  const services = useServices();
  const { utcOffsets } = useViewContext();
  const [isPending, setPending] = useState(false);
  const getContext = () => ({ now: services.device.clock.now(), utcOffsets });

  async function submit(input: CorrectionRequestInput): Promise<CorrectionRequestResult> {
    setPending(true);
    const result = await services.getSession()?.requestCorrection(view, input);
    setPending(false);
    return result ?? 'invalid';
  }

  return {
    getDefaults: (reason: CorrectionReason) => getDefaultProposal(view, reason, getContext()),
    preview: (input: ProposalInput) => resolveProposal(view, input, getContext()),
    submit,
    isPending,
    stopsTimer: hasOpenEntry(view),
  };
}
