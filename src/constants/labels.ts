import type { Fault, Routine } from '../types/records';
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

export const FAULT_LABELS: Record<Fault, string> = {
  none: 'Correct',
  bearingDown: 'Bearing down',
  weakHold: 'Weak hold',
  tooShort: 'Too short',
};
