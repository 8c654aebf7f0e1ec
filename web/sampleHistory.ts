import { draftSession } from '../src/domain/engine/sessionDraft';
import { dayOf, daysAfter } from '../src/domain/progress/calendar';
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

/** Twelve weeks of getting stronger, with missed days and a test each week. */
export async function loadSampleHistory(records: RecordService): Promise<void> {
  for (let day = 1; day < DAYS; day++) {
    const isTest = day % 7 === 1;
    if (!isTest && day % 4 === 0) continue;
    const training = day % 5 === 0 ? 'standard' : 'quick';
    await records.saveSession(
      ...rehearse({
        seed: day,
        routine: isTest ? 'test' : training,
        strengthDeg: 4 + (4.5 * day) / DAYS,
        startedAt: momentOf(
          daysAfter(dayOf(Date.now()), day - DAYS),
          `08:${10 + (day % 40)}`,
        ),
        endAfterMs: day % 13 === 0 ? 80_000 : undefined,
      }),
    );
  }
}
