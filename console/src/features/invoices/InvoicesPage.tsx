import type { Schemas } from '@klarzeit/common';
import { Button, Group, Tabs } from '@mantine/core';
import { FileCheck, Plus, ReceiptEuro } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { NoMatches } from '../../components/NoMatches';
import { NextPageButton } from '../../components/NextPageButton';
import { PageHeader } from '../../components/PageHeader';
import { QueryState } from '../../components/QueryState';
import { SearchInput } from '../../components/SearchInput';
import { useUrlState } from '../../hooks/useUrlState';
import { BatchIssueDialog } from './batch/BatchIssueDialog';
import { InvoiceTable } from './InvoiceTable';
import { InvoiceTotals } from './InvoiceTotals';
import { LastMonthNotice } from './LastMonthNotice';
import { NewDraftsModal } from './NewDraftsModal';
import { useInvoiceList } from './queries';

const filters = ['draft', 'open', 'overdue', 'paid', 'cancelled'] as const;
const maxSearchLength = 120;

type InvoicesDialog = { type: 'create'; month?: string } | { type: 'issue' };

export function InvoicesPage() {
  const { t } = useTranslation(['invoices', 'common']);
  const [urlState, updateUrlState] = useUrlState({ filter: 'all', q: '' });
  const filter = filters.find(name => name === urlState.filter);
  const query = useInvoiceList(filter, urlState.q);
  const [openDialog, setOpenDialog] = useState<InvoicesDialog | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const hasSeveralDrafts = (query.data?.pages[0]?.totals.draftCount ?? 0) > 1;
  const isFiltered = filter !== undefined || urlState.q !== '';
  const hasNoInvoices =
    !isFiltered && !query.isPlaceholderData && query.data?.pages[0]?.items.length === 0;

  const createButton = (
    <Button
      variant={hasSeveralDrafts ? 'default' : 'filled'}
      leftSection={<Plus />}
      onClick={() => setOpenDialog({ type: 'create' })}
    >
      {t('create.open')}
    </Button>
  );
  const resetFilters = () => updateUrlState({ filter: null, q: null });

  function openBatchIssue() {
    // The dialog lists all drafts, and afterwards the page should list the invoices.
    resetFilters();
    setOpenDialog({ type: 'issue' });
  }

  function renderList(pages: Schemas['InvoiceList'][]) {
    const invoices = pages.flatMap(page => page.items);
    if (hasNoInvoices) {
      return (
        <EmptyState
          icon={ReceiptEuro}
          title={t('list.emptyTitle')}
          description={t('list.emptyMessage')}
          action={createButton}
        />
      );
    }
    return (
      <>
        <LastMonthNotice onCreateDrafts={month => setOpenDialog({ type: 'create', month })} />
        {pages[0] && (
          <InvoiceTotals totals={pages[0].totals} onSelect={filter => updateUrlState({ filter })} />
        )}
        <Tabs
          variant="pills"
          value={filter ?? 'all'}
          onChange={filter => updateUrlState({ filter })}
        >
          <Group justify="space-between" gap="sm" mb="sm">
            <Tabs.List aria-label={t('fields.status')}>
              <Tabs.Tab value="all">{t('list.all')}</Tabs.Tab>
              {filters.map(name => (
                <Tabs.Tab key={name} value={name}>
                  {t(`status.${name}`)}
                </Tabs.Tab>
              ))}
            </Tabs.List>
            <SearchInput
              w={{ base: '100%', sm: 240 }}
              maxLength={maxSearchLength}
              placeholder={t('list.search')}
              value={urlState.q}
              onChange={q => updateUrlState({ q })}
            />
          </Group>
          <Tabs.Panel value={filter ?? 'all'}>
            {invoices.length === 0 ? (
              <NoMatches onResetFilters={resetFilters} />
            ) : (
              <InvoiceTable invoices={invoices} />
            )}
          </Tabs.Panel>
        </Tabs>
        <NextPageButton query={query} />
      </>
    );
  }

  return (
    <>
      <PageHeader
        title={t('common:navigation.invoices')}
        actions={
          !hasNoInvoices && (
            <>
              {createButton}
              {hasSeveralDrafts && (
                <Button leftSection={<FileCheck />} onClick={openBatchIssue}>
                  {t('batch.open')}
                </Button>
              )}
            </>
          )
        }
      />
      <QueryState query={query} namespace="invoices">
        {({ pages }) => renderList(pages)}
      </QueryState>
      {openDialog?.type === 'create' && (
        <NewDraftsModal initialMonth={openDialog.month} onClose={closeDialog} />
      )}
      {openDialog?.type === 'issue' && <BatchIssueDialog onClose={closeDialog} />}
    </>
  );
}
