/** An invented company. Its people, clients, tax numbers and bank account don't exist. */
import type { Schemas } from '@klarzeit/common';
import { companyTimeZone } from '../api-clients/companyTime';

export const managerCredentials = { email: 'owner@rheinglanz.example', password: 'rheinglanz-dev' };

export const registration: Schemas['Registration'] = {
  ...managerCredentials,
  displayName: 'Sabine Krüger',
  company: { name: 'Rheinglanz Gebäudereinigung GmbH', timeZone: companyTimeZone },
};

function createAddress(street: string, postalCode: string): Schemas['PostalAddress'] {
  return { street, postalCode, city: 'Köln', countryCode: 'DE' };
}

export const companyDetails: Schemas['CompanyUpdate'] = {
  defaultHourlyRateCents: 2900,
  billingAddress: createAddress('Venloer Straße 310', '50823'),
  taxNumber: '217/5701/1234',
  vatId: 'DE123456788',
  iban: 'DE89370400440532013000',
  email: 'buero@rheinglanz.example',
  phone: '0221 4710100',
  paymentTermDays: 14,
  invoiceNumberPrefix: 'RG-',
  invoiceNumberStart: 1041,
  federalState: 'NW',
  invoiceFooter: 'Amtsgericht Köln HRB 000000 · Geschäftsführerin: Sabine Krüger',
};

/** The phone numbers are from the block that the Bundesnetzagentur reserves for fiction. */
function createEmployee(personnelNumber: string, name: string, language: Schemas['Language']) {
  return { personnelNumber, name, language, phone: `0221 4710${personnelNumber}` };
}

export const employees = {
  ayse: createEmployee('001', 'Ayşe Demir', 'en'),
  agnieszka: createEmployee('002', 'Agnieszka Nowak', 'pl'),
  mohammed: createEmployee('003', 'محمد الأحمد', 'ar'),
  ioana: createEmployee('004', 'Ioana Popescu', 'ro'),
  olena: createEmployee('005', 'Olena Kovalenko', 'uk'),
  petra: createEmployee('006', 'Petra Schmitz', 'de'),
  sukru: createEmployee('007', 'Şükrü Yıldız', 'tr'),
  desislava: createEmployee('008', 'Desislava Ivanova', 'bg'),
  irina: createEmployee('009', 'Irina Sokolova', 'ru'),
  grace: createEmployee('010', 'Grace Mensah', 'en'),
  marek: createEmployee('011', 'Marek Wiśniewski', 'pl'),
  jonas: createEmployee('012', 'Jonas Becker', 'de'),
};

export type EmployeeKey = keyof typeof employees;

function createClient(name: string, street: string, postalCode: string, domain: string) {
  const email = `rechnung@${domain}.example`;
  return { name, email, billingAddress: createAddress(street, postalCode) };
}

export const clients = {
  weber: createClient('Kanzlei Weber & Partner', 'Hohe Straße 41', '50667', 'kanzlei-weber'),
  hoffmann: createClient('Praxis Dr. Hoffmann', 'Parkstraße 12', '50968', 'praxis-hoffmann'),
  kita: {
    ...createClient('Kölner Kinderhäuser gGmbH', 'Aachener Straße 220', '50931', 'kinderhaeuser'),
    buyerReference: 'KKH-4711',
  },
  autohaus: createClient('Autohaus Rhein GmbH', 'Rheinallee 8', '50999', 'autohaus-rhein'),
  hotel: createClient('Domblick Hotels GmbH', 'Marzellenstraße 17', '50668', 'domblick'),
  fitness: createClient('Veedel Fitness GmbH', 'Vogelsanger Straße 187', '50825', 'veedel-fitness'),
  lindner: createClient('Hausverwaltung Lindner KG', 'Neusser Straße 95', '50670', 'hv-lindner'),
  software: createClient('Kranwerk Software AG', 'Im Zollhafen 22', '50678', 'kranwerk'),
  facility: {
    ...createClient(
      'Colonia Facility Service GmbH',
      'Siegburger Straße 229',
      '50679',
      'colonia-fs',
    ),
    vatId: 'DE999999995',
    reverseCharge: true,
  },
} satisfies Record<string, Schemas['NewClient']>;

/** As German Excel saves it, and without coordinates, so that the server geocodes the sites. */
export const importedSitesCsv = [
  'Name;Kunde;Adresse;Stundensatz',
  `Treppenhaus Sülzburgstraße;${clients.lindner.name};Sülzburgstraße 58, 50937 Köln;27,50`,
  `Kita Regenbogen;${clients.kita.name};Kalker Hauptstraße 140, 51103 Köln;28,00`,
].join('\r\n');
