import { Button, Center } from '@mantine/core';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable } from './DataTable';
import { NoMatches } from './NoMatches';

const pageSize = 100;

type RecordTableProps<Row> = ComponentProps<typeof DataTable<Row>> & {
  onResetFilters: () => void;
};

/** A DataTable for a list that is filtered in the browser. It renders a page of rows at a time. */
export function RecordTable<Row>({ rows, onResetFilters, ...tableProps }: RecordTableProps<Row>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(pageSize);
  if (rows.length === 0) return <NoMatches onResetFilters={onResetFilters} />;
  return (
    <>
      <DataTable rows={rows.slice(0, visibleCount)} {...tableProps} />
      {rows.length > visibleCount && (
        <Center mt="md">
          <Button variant="default" onClick={() => setVisibleCount(visibleCount + pageSize)}>
            {t('actions.loadMore')}
          </Button>
        </Center>
      )}
    </>
  );
}
