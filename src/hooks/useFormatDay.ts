import { selectToday } from '../store/selectors';
import { formatDay } from '../utils/dateFormat';
import { useAppSelector } from './useStore';

export function useFormatDay(): (day: string) => string {
  const today = useAppSelector(selectToday);
  return day => formatDay(day, today);
}
