import type { Schemas } from '@klarzeit/common';
import { Button, Card, Group, Stack, Tabs, Text, ThemeIcon } from '@mantine/core';
import { FileSpreadsheet } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountedTab } from '../../components/CountedTab';
import { Notice } from '../../components/Notice';
import { ImportRowTable } from './ImportRowTable';
import type { ImportKind } from './useImport';

type ImportPreviewProps = {
  kind: ImportKind;
  fileName: string;
  report: Schemas['ImportReport'];
  fileButton: ReactNode;
  isImporting: boolean;
  onImport: () => void;
};

const filters = ['all', 'new', 'present', 'faulty'] as const;

export function ImportPreview(props: ImportPreviewProps) {
  const { kind, fileName, report, fileButton, isImporting, onImport } = props;
  const { t } = useTranslation('import');
  const filterRows = (name: string) =>
    report.rows.filter(row => name === 'all' || row.status === name);
  const newCount = filterRows('new').length;
  const faultyCount = filterRows('faulty').length;
  const [filter, setFilter] = useState(faultyCount > 0 ? 'faulty' : 'all');

  return (
    <Stack gap="sm">
      <Card padding="sm">
        <Group justify="space-between">
          <Group gap="sm" wrap="nowrap" miw={0}>
            <ThemeIcon variant="light" size={40}>
              <FileSpreadsheet size={20} />
            </ThemeIcon>
            <div style={{ minWidth: 0 }}>
              <Text fw={700}>
                <bdi>{fileName}</bdi>
              </Text>
              <Text size="xs" c="dimmed">
                {t('preview.nothingSaved')}
              </Text>
            </div>
          </Group>
          <Group gap={8}>
            {fileButton}
            <Button
              disabled={faultyCount > 0 || newCount === 0}
              loading={isImporting}
              onClick={onImport}
            >
              {t('preview.import', { number: newCount })}
            </Button>
          </Group>
        </Group>
      </Card>
      {faultyCount > 0 && (
        <Notice tone="missed">{t('preview.faulty', { number: faultyCount })}</Notice>
      )}
      {faultyCount + newCount === 0 && <Notice tone="done">{t('preview.nothingNew')}</Notice>}
      {report.sheetName && (
        <Notice tone="planned">{t('preview.sheet', { name: report.sheetName })}</Notice>
      )}
      {report.ignoredHeaders.length > 0 && (
        <Notice tone="planned">
          {t('preview.ignored', { headers: report.ignoredHeaders.join(', ') })}
        </Notice>
      )}
      <Tabs variant="pills" value={filter} onChange={name => setFilter(name ?? 'all')}>
        <Tabs.List mb="sm">
          {filters.map(name => (
            <CountedTab
              key={name}
              value={name}
              label={t(`status.${name}`)}
              rowCount={filterRows(name).length}
            />
          ))}
        </Tabs.List>
        <Tabs.Panel value={filter}>
          <ImportRowTable
            kind={kind}
            rows={filterRows(filter)}
            onResetFilters={() => setFilter('all')}
          />
        </Tabs.Panel>
      </Tabs>
    </Stack>
  );
}
