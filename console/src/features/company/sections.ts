import type { Schemas } from '@klarzeit/common';

export type CompanyField = keyof Schemas['CompanyUpdate'];

/** The fields of each section, for links such as /company?field=iban. */
const sectionFields = {
  general: ['name', 'timeZone', 'defaultHourlyRateCents'],
  billing: ['billingAddress', 'email', 'phone', 'taxNumber', 'vatId', 'iban', 'logo'],
  invoices: [
    'invoiceNumberPrefix',
    'invoiceNumberStart',
    'paymentTermDays',
    'smallBusiness',
    'invoiceFooter',
  ],
  workingTime: ['federalState', 'nightStart', 'nightEnd', 'customHolidays'],
  privacy: ['coordinateRetentionDays'],
  managers: [],
} satisfies Record<string, (CompanyField | 'logo')[]>;

export type SectionName = keyof typeof sectionFields;

export const sectionNames = Object.keys(sectionFields) as SectionName[];

/** Returns the section of `fieldPath`, else the one named `section`, else the first. */
export function resolveSection(section: string, fieldPath: string): SectionName {
  const [fieldName] = fieldPath.split('.');
  return (
    sectionNames.find(name => sectionFields[name].some(field => field === fieldName)) ??
    sectionNames.find(name => name === section) ??
    'general'
  );
}
