import type { Schemas } from '@klarzeit/common';
import { Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { NoticeLink } from '../../components/noticeActions';
import { getTimeEntryPath } from '../timeEntries/paths';
import { findBlockers } from './findBlockers';
import { getDetailPath } from './links';
import type { InvoiceDetail } from './queries';

type RequiredDetail = Schemas['InvoiceRequiredDetail'];
type LastSegment<Path> = Path extends `${string}.${infer Rest}` ? LastSegment<Rest> : Path;

function getFieldName(detail: RequiredDetail) {
  return detail.split('.').at(-1) as LastSegment<RequiredDetail>;
}

/** What has to be settled before the draft can be issued, each with a link to its cause. */
export function DraftBlockers({ detail }: { detail: InvoiceDetail }) {
  const { t } = useTranslation('invoices');
  const { missingDetails, overlaps, isEmpty } = findBlockers(detail);

  function renderMissingDetails(record: 'company' | 'client') {
    const details = missingDetails.filter(name => name.startsWith(record));
    if (details.length === 0) return null;
    return (
      <Notice tone="missed">
        <Text>{t(`blockers.${record}`)}</Text>
        <Group gap="2px 16px" mt={2}>
          {details.map(name => (
            <NoticeLink key={name} to={getDetailPath(name, detail.invoice.clientId)}>
              {t(`details.${getFieldName(name)}`)}
            </NoticeLink>
          ))}
        </Group>
      </Notice>
    );
  }

  return (
    <>
      {renderMissingDetails('company')}
      {renderMissingDetails('client')}
      {overlaps[0] && (
        <Notice
          tone="missed"
          action={
            <NoticeLink to={getTimeEntryPath(overlaps[0].id)}>{t('warnings.review')}</NoticeLink>
          }
        >
          {t('blockers.overlap', { number: overlaps.length })}
        </Notice>
      )}
      {isEmpty && <Notice tone="missed">{t('errors.nothing_to_bill')}</Notice>}
    </>
  );
}
