import { selectToday } from '../store/selectors';
import { dayInWords } from '../utils/dateWords';
import { useStoreValue } from './useStore';

export function useDayInWords(): (day: string) => string {
  const today = useStoreValue(selectToday);
  return day => dayInWords(day, today);
}
