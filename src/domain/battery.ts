import { BATTERY_BLOCK_PCT, BATTERY_WARN_PCT } from '../constants/limits';

export function batteryVerdict(percent: number): 'fine' | 'warn' | 'block' {
  if (percent < BATTERY_BLOCK_PCT) return 'block';
  return percent < BATTERY_WARN_PCT ? 'warn' : 'fine';
}
