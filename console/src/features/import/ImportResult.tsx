import { Box, Button } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useSites } from '../../api/lists';
import { EmptyState } from '../../components/EmptyState';
import { LocationNotices } from '../sites/LocationNotices';
import type { ImportKind, ImportRow } from './useImport';

function GeocodingProgress({ rows }: { rows: ImportRow[] }) {
  const createdIds = new Set(rows.map(({ createdId }) => createdId));
  const sites = useSites().data?.filter(({ id }) => createdIds.has(id)) ?? [];
  return (
    <Box maw={560} mx="auto">
      <LocationNotices sites={sites} />
    </Box>
  );
}

type ImportResultProps = { kind: ImportKind; rows: ImportRow[]; listPath: string };

export function ImportResult({ kind, rows, listPath }: ImportResultProps) {
  const { t } = useTranslation('import');
  const createdCount = rows.filter(({ createdId }) => createdId).length;
  return (
    <>
      <EmptyState
        icon={CircleCheck}
        title={t('imported', { number: createdCount })}
        description={t(`${kind}.nextStep`)}
        action={
          <Button component={Link} to={listPath} autoFocus>
            {t(`${kind}.showList`)}
          </Button>
        }
      />
      {kind === 'sites' && <GeocodingProgress rows={rows} />}
    </>
  );
}
