import * as v from 'valibot';
import { timeSchema } from '../../types/records';
import type {
  Clock,
  Failure,
  FailurePlace,
  FailureReporter,
  KeyValueStorage,
} from '../../types/system';
import { observable } from '../../utils/observable';
import { serialQueue } from '../../utils/serialQueue';
import { parseStored, readText } from '../storage/keyValue';

const MAX_FAILURES = 50;
const STORAGE_KEY = 'failures';
/** Anything longer, or with a space in it, could be a message. */
const SAFE_CODE = /^[\w./-]{1,64}$/;

const failureSchema = v.object({
  occurredAt: timeSchema,
  place: v.string(),
  code: v.string(),
});

/** The code of the error, then those of its causes. async-storage calls its code `type`. */
function codesOf(error: unknown, depth = 3): string[] {
  const { code, type, name, cause } = Object(error);
  const own = [code, type, name].find(
    label => typeof label === 'string' && SAFE_CODE.test(label),
  );
  return [
    own ?? 'unknown',
    ...(cause && depth > 1 ? codesOf(cause, depth - 1) : []),
  ];
}

export function createFailureReporter(
  clock: Clock,
  openStorage: (name: string) => KeyValueStorage,
): FailureReporter {
  const storage = openStorage('steady-failures');
  const failures = observable<readonly Failure[]>([]);
  const inTurn = serialQueue();
  const keep = (all: Failure[]): void =>
    failures.set(all.slice(0, MAX_FAILURES));

  function add(place: FailurePlace, error: unknown): void {
    const code = codesOf(error).join(' < ');
    keep([{ occurredAt: clock.now(), place, code }, ...failures.get()]);
  }

  async function load(): Promise<void> {
    const earlier = parseStored(
      v.array(failureSchema),
      await readText(storage, STORAGE_KEY),
    );
    if (earlier) keep([...failures.get(), ...earlier]);
  }
  const save = (): Promise<void> =>
    storage.setMany({ [STORAGE_KEY]: JSON.stringify(failures.get()) });

  inTurn(load).catch(error => add('storage.failures', error));
  return {
    failures,
    report(place, error) {
      add(place, error);
      inTurn(save).catch(saveError => add('storage.failures', saveError));
    },
    clear: () =>
      inTurn(() => {
        failures.set([]);
        return storage.clear();
      }).catch(error => add('storage.failures', error)),
  };
}
