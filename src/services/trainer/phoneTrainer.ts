import type { Clock, FailureReporter } from '../../types/system';
import type { Host } from '../host';
import { createBleLink } from './bleLink';

/** With TRAINER=stand-in, Metro takes `phoneTrainer.standIn.ts` in place of this file. */
export function phoneTrainer(
  clock: Clock,
  reporter: FailureReporter,
): Pick<Host, 'link' | 'onPrompt'> {
  return { link: createBleLink(clock, reporter) };
}
