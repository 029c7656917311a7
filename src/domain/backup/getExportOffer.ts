import type { AppMeta } from '../records/appMeta';
import type { Claim } from '../records/claim';
import { type CalendarDate, countDaysBetween, toCalendarDate } from '../dates/calendarDate';

export type ExportOffer = 'firstSentClaim' | 'unexportedChanges';

export const EXPORT_OFFER_INTERVAL_DAYS = 30;

function hasIntervalPassed(instant: string, today: CalendarDate): boolean {
  return countDaysBetween(toCalendarDate(new Date(instant)), today) >= EXPORT_OFFER_INTERVAL_DAYS;
}

/** Returns why Home should offer an export, or undefined. A dismissal lasts for one interval. */
export function getExportOffer(
  meta: AppMeta,
  claims: Claim[],
  today: CalendarDate,
): ExportOffer | undefined {
  const { firstUnexportedChangeAt, exportPromptDismissedAt, lastExportedAt } = meta;
  if (firstUnexportedChangeAt === undefined) return undefined;
  if (exportPromptDismissedAt !== undefined && !hasIntervalPassed(exportPromptDismissedAt, today)) {
    return undefined;
  }
  if (hasIntervalPassed(firstUnexportedChangeAt, today)) return 'unexportedChanges';

  const hasSentClaim = claims.some(({ status }) => status !== 'draft');
  const hasExportedSentClaim =
    lastExportedAt !== undefined &&
    claims.some(({ status, createdAt }) => status !== 'draft' && createdAt <= lastExportedAt);
  return hasSentClaim && !hasExportedSentClaim ? 'firstSentClaim' : undefined;
}
