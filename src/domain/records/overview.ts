import type {
  AnyRecord,
  Rep,
  RepStats,
  Session,
  WholeRecord,
} from '../../types/records';
import { repStats } from '../progress/repStats';
import { isSession } from './recordKinds';

export function withoutReps(record: WholeRecord): AnyRecord {
  if (!isSession(record)) return record;
  const { reps, ...fields } = record;
  return { ...fields, stats: repStats(reps) };
}

export function withReps(record: AnyRecord, reps: Rep[]): WholeRecord {
  if (!isSession(record)) return record;
  const session: Session & { stats?: RepStats } = { ...record, reps };
  delete session.stats;
  return session;
}
