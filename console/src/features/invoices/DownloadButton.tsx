import { Button, type ButtonProps } from '@mantine/core';
import { useDownload } from '../../api/useDownload';
import type { Invoice } from './queries';

type InvoiceFile = 'pdf' | 'xrechnung' | 'preview';

/** The documents are German, and so are their names, as in the mail to the client. */
function getFileName({ number, kind }: Invoice, file: InvoiceFile): string {
  if (number === null) return 'Rechnungsentwurf.pdf';
  const title = kind === 'cancellation' ? 'Stornorechnung' : 'Rechnung';
  return `${title}-${number.replaceAll('/', '-')}.${file === 'xrechnung' ? 'xml' : 'pdf'}`;
}

type DownloadButtonProps = ButtonProps & { invoice: Invoice; file: InvoiceFile };

export function DownloadButton({ invoice, file, ...buttonProps }: DownloadButtonProps) {
  const { downloadFile, isDownloading } = useDownload('invoices');
  const request = { path: `/invoices/${invoice.id}/${file}`, fileName: getFileName(invoice, file) };
  return (
    <Button
      variant="default"
      loading={isDownloading}
      onClick={() => downloadFile(request)}
      {...buttonProps}
    />
  );
}
