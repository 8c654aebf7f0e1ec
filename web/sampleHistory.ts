import { draftSession } from '../src/domain/engine/sessionDraft';
import { dayOf, daysAfter, mondayOf } from '../src/domain/progress/calendar';
import { encodeSamples } from '../src/domain/sampleBlob';
import type { RecordService } from '../src/services/storage/recordService';
import { WEARER_SCRIPTS } from '../src/services/trainer/standIn/wearerScripts';
import type { Routine, SessionDraft } from '../src/types/records';
import { momentOf } from '../src/utils/timeZone';
import { perform } from '../testing/perform';

const DAYS = 84;

interface Rehearsal {
  seed: number;
  routine: Routine;
  strengthDeg: number;
  startedAt: number;
  endAfterMs?: number;
}

export function rehearse({
  seed,
  routine,
  strengthDeg,
  startedAt,
  endAfterMs = Infinity,
}: Rehearsal): [SessionDraft, Uint8Array] {
  const { engine } = perform({
    seed,
    routine,
    endAfterMs,
    settings: { ...WEARER_SCRIPTS.beginner(), strengthDeg },
  });
  return [
    draftSession(engine, {
      id: `sample-${startedAt}`,
      deviceId: 'sample',
      startedAt,
    })!,
    encodeSamples(engine.samples),
  ];
}

/** A beginner's twelve weeks: she starts near 3°, misses days and one whole week, and sometimes stops early. */
export async function loadSampleHistory(records: RecordService): Promise<void> {
  const today = dayOf(Date.now());
  const missedWeek = mondayOf(daysAfter(today, -DAYS / 2));
  for (let day = 1; day < DAYS; day++) {
    const date = daysAfter(today, day - DAYS);
    if (mondayOf(date) === missedWeek) continue;
    const isTest = day % 7 === 1;
    if (!isTest && day % 4 === 0) continue;
    const training = day % 5 === 0 ? 'standard' : 'quick';
    await records.saveSession(
      ...rehearse({
        seed: day,
        routine: isTest ? 'test' : training,
        strengthDeg: 2.8 + (3.8 * day) / DAYS,
        startedAt: momentOf(date, `08:${10 + (day % 40)}`),
        endAfterMs: !isTest && day % 9 === 0 ? 80_000 : undefined,
      }),
    );
  }
}
