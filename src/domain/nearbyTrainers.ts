import type { NearbyTrainer } from '../types/trainer';

export function trainerName(trainer: NearbyTrainer): string {
  return trainer.name ?? 'Trainer';
}

export function signalStrength({
  rssi,
}: NearbyTrainer): 'Strong' | 'Fair' | 'Weak' {
  // iOS reports 127 when it has no reading.
  if (rssi === null || rssi > 0 || rssi < -80) return 'Weak';
  return rssi < -65 ? 'Fair' : 'Strong';
}

/** Rows never move, and the list is the same one unless she would see a change. */
export function mergeSighting(
  found: readonly NearbyTrainer[],
  sighting: NearbyTrainer,
): readonly NearbyTrainer[] {
  const known = found.find(trainer => trainer.bleId === sighting.bleId);
  if (!known) return [...found, sighting];
  const merged = { ...sighting, name: sighting.name ?? known.name };
  if (
    merged.name === known.name &&
    signalStrength(merged) === signalStrength(known)
  ) {
    return found;
  }
  return found.map(trainer => (trainer === known ? merged : trainer));
}
