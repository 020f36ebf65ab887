import type auth from '../features/auth/locales/en.json';
import type clients from '../features/clients/locales/en.json';
import type company from '../features/company/locales/en.json';
import type importFeature from '../features/import/locales/en.json';
import type invoices from '../features/invoices/locales/en.json';
import type onboarding from '../features/onboarding/locales/en.json';
import type plan from '../features/plan/locales/en.json';
import type sites from '../features/sites/locales/en.json';
import type staff from '../features/staff/locales/en.json';
import type timeEntries from '../features/timeEntries/locales/en.json';
import type timesheets from '../features/timesheets/locales/en.json';
import type today from '../features/today/locales/en.json';
import type common from './locales/en.json';

type Resources = {
  auth: typeof auth;
  clients: typeof clients;
  common: typeof common;
  company: typeof company;
  import: typeof importFeature;
  invoices: typeof invoices;
  onboarding: typeof onboarding;
  plan: typeof plan;
  sites: typeof sites;
  staff: typeof staff;
  timeEntries: typeof timeEntries;
  timesheets: typeof timesheets;
  today: typeof today;
};

/** `common`, or the name of the feature directory that holds the translations. */
export type Namespace = keyof Resources;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Resources;
  }
}
