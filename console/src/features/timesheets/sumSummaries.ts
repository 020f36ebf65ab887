import type { Schemas } from '@klarzeit/common';

export type Summary = Schemas['TimesheetSummary'];

export function sumSummaries(summaries: Summary[], getValue: (summary: Summary) => number): number {
  return summaries.reduce((sum, summary) => sum + getValue(summary), 0);
}
