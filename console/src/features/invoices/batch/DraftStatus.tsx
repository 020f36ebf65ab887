import type { Tone } from '@klarzeit/common';
import { Stack, Text } from '@mantine/core';
import {
  Check,
  CircleAlert,
  FileCheck,
  Pencil,
  TriangleAlert,
  type LucideIcon,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { isServerFailure } from '../../../api/serverStatus';
import { useErrorText } from '../../../api/useErrorText';
import { StatusChip } from '../../../components/StatusChip';
import { useInvoiceText } from '../useInvoiceText';
import type { IssueOutcome } from './useBatchIssue';
import type { AssessedDraft } from './useDraftAssessment';

const chipPropsByReadiness = {
  ready: { tone: 'planned', icon: FileCheck },
  warning: { tone: 'paused', icon: TriangleAlert },
  blocked: { tone: 'missed', icon: CircleAlert },
} as const;

type StatusProps = { tone: Tone; icon: LucideIcon; label: string; remarks: string[] };

function Status({ label, remarks, ...chipProps }: StatusProps) {
  return (
    <Stack gap={4} align="flex-start">
      <StatusChip {...chipProps}>{label}</StatusChip>
      {remarks.map((remark, index) => (
        <Text key={index} size="xs" c="dimmed">
          {remark}
        </Text>
      ))}
    </Stack>
  );
}

type DraftStatusProps = { draft: AssessedDraft; hasBatchStarted: boolean; outcome?: IssueOutcome };

/** Whether the draft can be issued or, once the batch has started, what became of it. */
export function DraftStatus({ draft, hasBatchStarted, outcome }: DraftStatusProps) {
  const { t } = useTranslation('invoices');
  const { getErrorMessage } = useErrorText('invoices');
  const { getTitle } = useInvoiceText();
  const { readiness, remarks } = draft;

  if (!hasBatchStarted) {
    const label = t(`batch.readiness.${readiness}`);
    return <Status {...chipPropsByReadiness[readiness]} label={label} remarks={remarks} />;
  }
  if (!outcome) {
    return <Status tone="planned" icon={Pencil} label={t('status.draft')} remarks={remarks} />;
  }
  if ('error' in outcome && isServerFailure(outcome.error)) {
    const texts = { label: t('batch.unconfirmed'), remarks: [t('batch.unconfirmedHint')] };
    return <Status tone="paused" icon={TriangleAlert} {...texts} />;
  }
  if ('error' in outcome) {
    const cause = getErrorMessage(outcome.error);
    return <Status tone="missed" icon={CircleAlert} label={t('batch.failed')} remarks={[cause]} />;
  }

  const { invoice, mailError } = outcome;
  if (mailError) {
    const cause = t('batch.mailFailed', { cause: getErrorMessage(mailError) });
    return (
      <Status tone="paused" icon={TriangleAlert} label={getTitle(invoice)} remarks={[cause]} />
    );
  }
  const mailRemarks = invoice.mail
    ? [t('mail.description.pending', { recipient: invoice.mail.recipient })]
    : [];
  return <Status tone="done" icon={Check} label={getTitle(invoice)} remarks={mailRemarks} />;
}
