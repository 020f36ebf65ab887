import { Badge, Button, Card, Grid, Group, Text, Title } from '@mantine/core';
import { Download, FileSpreadsheet } from 'lucide-react';
import { useState, type DragEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '../../api/useDownload';
import { EmptyState } from '../../components/EmptyState';
import { useLanguage } from '../../i18n/i18n';
import classes from './FileStep.module.css';
import type { ImportKind } from './useImport';

const columnsByKind = {
  employees: { required: ['name'], optional: ['language', 'personnelNumber', 'phone'] },
  sites: {
    required: ['name', 'clientName', 'address'],
    optional: ['postalCode', 'city', 'hourlyRate', 'radius', 'lat', 'lng', 'notes'],
  },
} as const;

type FileStepProps = {
  kind: ImportKind;
  fileButton: ReactNode;
  onDrop: (file: File | null) => void;
};

export function FileStep({ kind, fileButton, onDrop }: FileStepProps) {
  const { t } = useTranslation('import');
  const language = useLanguage();
  const { downloadFile, isDownloading } = useDownload();
  const [isDragging, setIsDragging] = useState(false);

  function handleDrag(event: DragEvent) {
    event.preventDefault();
    setIsDragging(event.type === 'dragover');
    if (event.type === 'drop') onDrop(event.dataTransfer.files.item(0));
  }

  function downloadTemplate() {
    const fileName = `${t(`${kind}.title`)}.xlsx`;
    downloadFile({ path: `/imports/${kind}/template`, query: { language }, fileName });
  }

  return (
    <Grid align="stretch">
      <Grid.Col span={{ base: 12, md: 7, lg: 8 }}>
        <div
          className={classes.dropZone}
          data-dragging={isDragging || undefined}
          onDragOver={handleDrag}
          onDragLeave={handleDrag}
          onDrop={handleDrag}
        >
          <EmptyState
            icon={FileSpreadsheet}
            title={t('file.title')}
            description={t('file.description')}
            action={fileButton}
          />
        </div>
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 5, lg: 4 }}>
        <Card h="100%" padding="lg">
          <Title order={2}>{t('template.title')}</Title>
          <Text c="dimmed" mt={4}>
            {t('template.description')}
          </Text>
          {(['required', 'optional'] as const).map(group => (
            <div key={group}>
              <Text fw={600} mt="md" mb={6}>
                {t(`template.${group}`)}
              </Text>
              <Group gap={6}>
                {columnsByKind[kind][group].map(column => (
                  <Badge
                    key={column}
                    size="lg"
                    fw={600}
                    fz="xs"
                    color={group === 'required' ? 'green' : 'gray'}
                  >
                    {t(`columns.${column}`)}
                  </Badge>
                ))}
              </Group>
            </div>
          ))}
          <Text c="dimmed" mt="md" mb="lg">
            {t(`${kind}.defaults`)}
          </Text>
          <Button
            variant="default"
            leftSection={<Download />}
            loading={isDownloading}
            onClick={downloadTemplate}
            mt="auto"
          >
            {t('template.download')}
          </Button>
        </Card>
      </Grid.Col>
    </Grid>
  );
}
