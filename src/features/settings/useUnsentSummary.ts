import { phoneOnlyLabel } from '../../constants/labels';
import { useAppSelector } from '../../hooks/useStore';
import { pluralize } from '../../utils/format';

/** What the server lacks, in her terms. Null if it has everything. */
export function useUnsentSummary(): string | null {
  return useAppSelector(({ records }) => {
    if (!records) return null;
    const phoneOnlyCount = records.phoneOnlyDays.length;
    const others = records.unsentCount - phoneOnlyCount;
    const sentences = [
      phoneOnlyCount > 0 && `${phoneOnlyLabel(phoneOnlyCount)}.`,
      others > 0 &&
        `${pluralize(others, 'change')}, such as a note, a setting or a delete, ${others === 1 ? 'has' : 'have'} not been sent.`,
    ];
    return sentences.filter(Boolean).join(' ') || null;
  });
}
