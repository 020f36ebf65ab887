import type { Schemas } from '@klarzeit/common';
import { Button, Menu, Text } from '@mantine/core';
import { Download, FileArchive, FileSpreadsheet, FileText, type LucideIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '../../api/useDownload';

type ExportOption = {
  format: Schemas['TimesheetExportFormat'];
  extension: string;
  icon: LucideIcon;
};

const exportOptions: ExportOption[] = [
  { format: 'xlsx', extension: 'xlsx', icon: FileSpreadsheet },
  { format: 'csv', extension: 'csv', icon: FileText },
  { format: 'pdf', extension: 'zip', icon: FileArchive },
];

export function ExportMenu({ month }: { month: string }) {
  const { t } = useTranslation('timesheets');
  const { downloadFile, isDownloading } = useDownload();
  return (
    <Menu position="bottom-end" width={300}>
      <Menu.Target>
        <Button leftSection={<Download />} loading={isDownloading}>
          {t('export.title')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {exportOptions.map(({ format, extension, icon: Icon }) => (
          <Menu.Item
            key={format}
            leftSection={<Icon size={20} />}
            onClick={() =>
              downloadFile({
                path: '/timesheets/export',
                query: { month, format },
                fileName: `Stundenzettel-${month}.${extension}`,
              })
            }
          >
            <Text fw={600}>{t(`export.${format}.title`)}</Text>
            <Text size="xs" c="dimmed">
              {t(`export.${format}.description`)}
            </Text>
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
