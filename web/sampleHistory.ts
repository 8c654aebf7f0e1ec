import { DEFAULT_PLAN } from '../src/constants/routines';
import { draftSession } from '../src/domain/engine/sessionDraft';
import { withPlan } from '../src/domain/plan/course';
import { dayOf, daysAfter } from '../src/domain/progress/calendar';
import { encodeSamples } from '../src/domain/sampleBlob';
import type { RecordService } from '../src/services/storage/recordService';
import { WEARER_SCRIPTS } from '../src/services/trainer/standIn/wearerScripts';
import type { Plan, Routine, SessionDraft } from '../src/types/records';
import { momentOf } from '../src/utils/timeZone';
import { perform } from '../testing/perform';

export const SAMPLE_PLAN: Plan = {
  ...DEFAULT_PLAN,
  holds: 8,
  restSec: 6,
  fastLifts: 10,
  sessionsPerDay: 3,
  buildToSec: 10,
};
const HOURS = ['08', '13', '21'];

interface Rehearsal {
  seed: number;
  routine: Routine;
  plan?: Plan;
  strengthDeg: number;
  startedAt: number;
  endAfterMs?: number;
}

export function rehearse({
  seed,
  routine,
  plan,
  strengthDeg,
  startedAt,
  endAfterMs = Infinity,
}: Rehearsal): [SessionDraft, Uint8Array] {
  const { engine } = perform({
    seed,
    routine,
    plan,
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

/** A beginner who is now in this week of her plan. She grows stronger, misses sessions, and sometimes stops early. */
export async function loadSampleHistory(
  records: RecordService,
  week: number,
  firstDeg: number,
): Promise<void> {
  const days = week * 7 - 2;
  const firstDay = daysAfter(dayOf(Date.now()), -days);
  await records.saveProfile({
    course: withPlan(undefined, SAMPLE_PLAN, firstDay),
  });
  for (let day = 0; day <= days; day++) {
    for (const [turn, hour] of HOURS.entries()) {
      const seed = day * HOURS.length + turn;
      const startedAt = momentOf(
        daysAfter(firstDay, day),
        `${hour}:${10 + (seed % 40)}`,
      );
      if (startedAt > Date.now()) return;
      const session = {
        seed,
        plan: SAMPLE_PLAN,
        strengthDeg: firstDeg * (1 + day / 84),
        startedAt,
      };
      if (day % 7 === 0 && turn === 0) {
        const leaks = Math.round(14 * 0.985 ** day) + (day % 3);
        await records.saveCheckIn(
          {
            leaks: day === 35 ? null : leaks,
            pads: Math.ceil(leaks / 6),
            discomfort: day === 7,
          },
          undefined,
          startedAt,
        );
        await records.saveSession(
          ...rehearse({
            ...session,
            routine: 'test',
            startedAt: startedAt - 300_000,
          }),
        );
      }
      if (seed % 5 === 1 || day % 11 === 6) continue;
      await records.saveSession(
        ...rehearse({
          ...session,
          routine: 'plan',
          endAfterMs: seed % 13 === 4 ? 60_000 : undefined,
        }),
      );
    }
  }
}
