import { Card, SimpleGrid, Text, Title } from '@mantine/core';
import { Download } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { DownloadButton } from './DownloadButton';
import type { Invoice } from './queries';

export function InvoiceFiles({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation('invoices');
  return (
    <Card>
      <Title order={2} size="h3">
        {t('files.title')}
      </Title>
      <Text c="dimmed" mt={4} mb="sm">
        {t('files.description')}
      </Text>
      <SimpleGrid cols={2} spacing={8}>
        <DownloadButton invoice={invoice} file="pdf" leftSection={<Download />}>
          PDF
        </DownloadButton>
        <DownloadButton invoice={invoice} file="xrechnung" leftSection={<Download />}>
          XRechnung
        </DownloadButton>
      </SimpleGrid>
    </Card>
  );
}
