import type { Schemas } from '@klarzeit/common';
import { Anchor } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { useErrorText } from '../../api/useErrorText';
import { Notice } from '../../components/Notice';
import { notifyError, notifySuccess } from '../../components/notifications';
import { useFormatter } from '../../hooks/useFormatter';
import { getTimeEntryPath } from '../timeEntries/paths';
import { NoticeLink } from './NoticeLink';
import type { Invoice, InvoiceEntry } from './queries';

type DraftWarningsProps = {
  invoice: Invoice;
  entries: InvoiceEntry[];
  check: Schemas['InvoiceDraftCheck'];
};

/** What the manager should know before issuing the draft. */
export function DraftWarnings({ invoice, entries, check }: DraftWarningsProps) {
  const { t } = useTranslation(['invoices', 'common']);
  const { formatDate, formatMoney } = useFormatter();
  const { getErrorMessage, getFieldErrors } = useErrorText('invoices');
  const refresh = useApiMutation('invoices_changed', (body: Schemas['InvoiceDraftUpdate']) =>
    api.patch('/invoices/{id}', { path: { id: invoice.id }, body }),
  );
  const { currentGrossCents, openEntryIds, olderEntryCount, oldestEntryDate } = check;
  const flagged = entries.filter(entry => entry.needsReview && !entry.hasUnreviewedOverlap);
  const linesWithoutRate = invoice.lines.filter(line => line.rateCents === 0);

  function renderRefreshButton(label: string, update: Schemas['InvoiceDraftUpdate']) {
    const refreshDraft = () =>
      refresh.mutate(update, {
        onSuccess: () => notifySuccess(t('draft.updated')),
        onError: error => notifyError(getFieldErrors(error).periodTo ?? getErrorMessage(error)),
      });
    return (
      <Anchor
        component="button"
        c="inherit"
        underline="always"
        disabled={refresh.isPending}
        onClick={refreshDraft}
      >
        {label}
      </Anchor>
    );
  }

  function renderEntryLink(entryId: string) {
    return <NoticeLink to={getTimeEntryPath(entryId)}>{t('warnings.review')}</NoticeLink>;
  }

  function renderEditLink(path: string) {
    return <NoticeLink to={path}>{t('common:actions.edit')}</NoticeLink>;
  }

  return (
    <>
      {currentGrossCents !== undefined && (
        <Notice tone="paused" action={renderRefreshButton(t('draft.update'), {})}>
          {t('warnings.outdated', { total: formatMoney(currentGrossCents) })}
        </Notice>
      )}
      {openEntryIds[0] && (
        <Notice tone="paused" action={renderEntryLink(openEntryIds[0])}>
          {t('warnings.open', { number: openEntryIds.length })}
        </Notice>
      )}
      {flagged[0] && (
        <Notice tone="paused" action={renderEntryLink(flagged[0].id)}>
          {t('warnings.flagged', { number: flagged.length })}
        </Notice>
      )}
      {check.pendingRequestCount > 0 && (
        <Notice
          tone="paused"
          action={<NoticeLink to="/time-entries?view=requests">{t('warnings.review')}</NoticeLink>}
        >
          {t('warnings.requests', { number: check.pendingRequestCount })}
        </Notice>
      )}
      {oldestEntryDate && (
        <Notice
          tone="paused"
          action={renderRefreshButton(t('warnings.include'), { periodFrom: oldestEntryDate })}
        >
          {t('warnings.older', { number: olderEntryCount, date: formatDate(oldestEntryDate) })}
        </Notice>
      )}
      {linesWithoutRate.map(line => (
        <Notice
          key={line.siteId}
          tone="paused"
          action={renderEditLink(`/sites?edit=${line.siteId}`)}
        >
          {t('warnings.noRate', { site: line.siteName })}
        </Notice>
      ))}
      {!check.hasIban && (
        <Notice tone="planned" action={renderEditLink('/company?field=iban')}>
          {t('warnings.noIban')}
        </Notice>
      )}
    </>
  );
}
