import Bugsnag, { type Event } from '@bugsnag/react-native';
import type { CrashReports } from '../Device';

/** A failed drizzle query lists its parameters, which can be coordinates and notes. */
function removeQueryParameters(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = error.errorMessage.replace(/\nparams: [^]*/, '');
  }
}

/**
 * CrashReports.kt and CrashReports.swift start the native client when the build has `apiKey`,
 * and set its endpoint and privacy options. Without that client, Bugsnag.start throws.
 */
export function createCrashReports(apiKey: string | undefined): CrashReports {
  if (!apiKey) return { report: error => console.error(error), setEmployeeId() {} };

  Bugsnag.start({ onError: removeQueryParameters, onBreadcrumb: () => false });
  return {
    report: error => Bugsnag.notify(error),
    setEmployeeId: employeeId => Bugsnag.setUser(employeeId ?? undefined),
  };
}
