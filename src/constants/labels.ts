import type { Routine } from '../types/records';
import type { Cue } from '../types/training';

export const CUE_LABELS: Record<Cue, string> = {
  keepStill: 'Keep still',
  lift: 'Lift',
  hold: 'Hold',
  relax: 'Relax',
  stayRelaxed: 'Stay relaxed',
  letGo: 'Let go fully and keep still',
};

export const ROUTINE_LABELS: Record<Routine, string> = {
  quick: 'Quick training',
  standard: 'Standard training',
  test: 'Self-Test',
};
