import type { CheckInRecord, CheckInAnswers } from '../../types/records';
import { pluralize } from '../../utils/format';
import { mondayOf } from './calendar';

/** One for each week, latest first. If two phones each made one in a week, the later stands for it. */
export function weeklyCheckIns(all: readonly CheckInRecord[]): CheckInRecord[] {
  const earliestFirst = [...all].sort((a, b) => a.createdAt - b.createdAt);
  return [
    ...new Map(
      earliestFirst.map(checkIn => [mondayOf(checkIn.localDate), checkIn]),
    ).values(),
  ].reverse();
}

/** Deleting a week's check-in must not bring back one that it stood for. */
export function idsInWeekOf(
  { localDate }: CheckInRecord,
  all: readonly CheckInRecord[],
): string[] {
  const monday = mondayOf(localDate);
  return all
    .filter(other => mondayOf(other.localDate) === monday)
    .map(other => other.id);
}

/** Only what she answered. */
export function answersLabel({
  leaks,
  pads,
  discomfort,
}: CheckInAnswers): string {
  return [
    leaks !== null && pluralize(leaks, 'leak'),
    pads !== null && `${pluralize(pads, 'pad')} a day`,
    discomfort !== null && `${discomfort ? '' : 'no '}pain or heaviness`,
  ]
    .filter(Boolean)
    .join(', ');
}
