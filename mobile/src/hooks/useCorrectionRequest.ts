import { useState } from 'react';
import {
  getDefaultProposal,
  resolveProposal,
  type ProposalInput,
} from '../domain/correctionProposal';
import { isOpen } from '../domain/timerState';
import type { CorrectionReason, CorrectionTarget } from '../domain/types';
import type {
  CorrectionRequestInput,
  CorrectionRequestResult,
} from '../services/correctionRequestService';
import { useViewContext } from './useCompanyTime';
import { useServices } from './useServices';

export function useCorrectionRequest(target: CorrectionTarget) {
  const services = useServices();
  const { now, utcOffsets } = useViewContext();
  const [isPending, setPending] = useState(false);
  const getContext = () => ({ now: services.device.clock.now(), utcOffsets });

  async function submit(input: CorrectionRequestInput): Promise<CorrectionRequestResult> {
    setPending(true);
    const result = await services.getSession()?.requestCorrection(target, input);
    setPending(false);
    return result ?? 'invalid';
  }

  return {
    getDefaults: (reason: CorrectionReason) => getDefaultProposal(target, reason, getContext()),
    preview: (input: ProposalInput) => resolveProposal(target, input, getContext()),
    submit,
    isPending,
    stopsTimer: target.timeEntry !== null && isOpen(target.timeEntry),
    isBeforePlannedEnd: target.plannedTimes !== null && now < target.plannedTimes.endsAt,
  };
}
