import { Button, Checkbox, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, DialogFooter } from '../../../components/Dialog';
import { NavigationLock } from '../../../components/NavigationLock';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { useFormatter } from '../../../hooks/useFormatter';
import { MissingIbanNotice } from '../MissingIbanNotice';
import type { InvoiceDetail } from '../queries';
import { BatchTable } from './BatchTable';
import { useAllDrafts } from './useAllDrafts';
import { useBatchIssue, type BatchIssue } from './useBatchIssue';
import { useDraftAssessment } from './useDraftAssessment';

function BatchProgress({ batch, draftCount }: { batch: BatchIssue; draftCount: number }) {
  const { t } = useTranslation('invoices');
  const results = Object.values(batch.outcomesById).filter(outcome => 'invoice' in outcome);
  const isFaultless = results.filter(({ mailError }) => !mailError).length === draftCount;
  const finalTone = isFaultless ? 'done' : 'paused';
  return (
    <Notice tone={batch.isRunning ? 'running' : finalTone} w="100%">
      {t('batch.progress', { issuedCount: results.length, draftCount })}
    </Notice>
  );
}

type BatchFormProps = { details: InvoiceDetail[]; batch: BatchIssue; onClose: () => void };

function BatchForm({ details, batch, onClose }: BatchFormProps) {
  const { t } = useTranslation(['invoices', 'common']);
  const { formatMoney } = useFormatter();
  const assessDraft = useDraftAssessment();
  const drafts = details.map(assessDraft);
  const [selectedIds, setSelectedIds] = useState(() =>
    drafts.filter(({ readiness }) => readiness === 'ready').map(({ invoice }) => invoice.id),
  );
  const [shouldSend, setShouldSend] = useState(false);
  const selected = drafts
    .map(({ invoice }) => invoice)
    .filter(({ id }) => selectedIds.includes(id));
  const selectedCents = selected.reduce((sum, invoice) => sum + invoice.grossCents, 0);

  return (
    <>
      <Stack gap="sm">
        <Text>{t('batch.message')}</Text>
        {!batch.hasStarted && details[0]?.draftCheck?.hasIban === false && <MissingIbanNotice />}
        <BatchTable
          drafts={drafts}
          batch={batch}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
        />
      </Stack>
      <DialogFooter>
        {batch.hasStarted ? (
          <BatchProgress batch={batch} draftCount={selected.length} />
        ) : (
          <Checkbox
            w="100%"
            label={t('batch.sendNow')}
            checked={shouldSend}
            onChange={event => setShouldSend(event.currentTarget.checked)}
          />
        )}
        <Button variant="default" disabled={batch.isRunning} onClick={onClose}>
          {t(batch.hasStarted ? 'common:actions.close' : 'common:actions.cancel')}
        </Button>
        {(!batch.hasStarted || batch.isRunning) && (
          <Button
            loading={batch.isRunning}
            disabled={selected.length === 0}
            onClick={() => batch.startBatch({ drafts: selected, shouldSend })}
          >
            {t('issue.open')} ({selected.length}) · {formatMoney(selectedCents)}
          </Button>
        )}
      </DialogFooter>
    </>
  );
}

/** Issues several drafts at once. Only those without a warning are selected at first. */
export function BatchIssueDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('invoices');
  const query = useAllDrafts();
  const batch = useBatchIssue();
  return (
    <Dialog title={t('batch.open')} size={760} closable={!batch.isRunning} onClose={onClose}>
      {batch.isRunning && <NavigationLock />}
      <QueryState query={query} namespace="invoices">
        {details => <BatchForm details={details} batch={batch} onClose={onClose} />}
      </QueryState>
    </Dialog>
  );
}
