import type { Schemas } from '@klarzeit/common';

export function getInvoicePath(id: string): string {
  return `/invoices/${id}`;
}

/** Returns the path of the form field in which `detail` is entered. */
export function getDetailPath(detail: Schemas['InvoiceRequiredDetail'], clientId: string): string {
  const [record, ...fieldPath] = detail.split('.');
  const field = fieldPath.join('.');
  return record === 'company'
    ? `/company?field=${field}`
    : `/clients?edit=${clientId}&field=${field}`;
}
