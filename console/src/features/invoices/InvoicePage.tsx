import { Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { PageHeader } from '../../components/PageHeader';
import { QueryState } from '../../components/QueryState';
import { useReturnPath } from '../../hooks/useReturnPath';
import { DraftActions } from './DraftActions';
import { DraftBlockers } from './DraftBlockers';
import { DraftWarnings } from './DraftWarnings';
import { InvoiceFacts } from './InvoiceFacts';
import { InvoiceFiles } from './InvoiceFiles';
import { InvoiceLines } from './InvoiceLines';
import { InvoiceMail } from './InvoiceMail';
import classes from './InvoicePage.module.css';
import { IssuedActions } from './IssuedActions';
import { IssuedNotices } from './IssuedNotices';
import { useInvoiceDetail, type InvoiceDetail } from './queries';
import { useInvoiceText } from './useInvoiceText';

function InvoiceView({ detail }: { detail: InvoiceDetail }) {
  const { getTitle } = useInvoiceText();
  const returnPath = useReturnPath();
  const { invoice, entries } = detail;
  const isDraft = invoice.status === 'draft';
  return (
    <>
      <PageHeader
        title={getTitle(invoice)}
        backTo={returnPath ?? '/invoices'}
        actions={isDraft ? <DraftActions detail={detail} /> : <IssuedActions invoice={invoice} />}
      />
      <div className={classes.columns}>
        <Stack gap={10}>
          {isDraft && (
            <>
              <DraftBlockers detail={detail} />
              <DraftWarnings detail={detail} />
            </>
          )}
          {!isDraft && <IssuedNotices invoice={invoice} />}
          <InvoiceLines invoice={invoice} entries={entries} />
        </Stack>
        <Stack gap={10}>
          <InvoiceFacts invoice={invoice} />
          {!isDraft && <InvoiceFiles invoice={invoice} />}
          {!isDraft && <InvoiceMail invoice={invoice} />}
        </Stack>
      </div>
    </>
  );
}

export function InvoicePage() {
  const { t } = useTranslation();
  const { id = '' } = useParams();
  const query = useInvoiceDetail(id);
  return (
    <>
      {!query.data && <PageHeader title={t('navigation.invoices')} backTo="/invoices" />}
      <QueryState query={query} namespace="invoices">
        {detail => <InvoiceView key={id} detail={detail} />}
      </QueryState>
    </>
  );
}
