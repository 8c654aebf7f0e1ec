import { systemClock } from '../src/services/system/systemClock';
import { createStandInLink } from '../src/services/trainer/standIn/standInLink';
import { StandInTrainer } from '../src/services/trainer/standIn/standInTrainer';
import { WEARER_SCRIPTS } from '../src/services/trainer/standIn/wearerScripts';
import type { TrainerLink } from '../src/services/trainer/trainerLink';
import type { Prompt } from '../src/types/training';
import { observable } from '../src/utils/observable';
import { switched, type Switches, switches } from './switches';

export const trainer = new StandInTrainer(systemClock);
const otherTrainer = Object.assign(new StandInTrainer(systemClock, 2), {
  name: 'Another trainer',
  battery: 55,
});
export const scansStarted = observable(0);
export const connectionsRefused = observable(0);

function setUpTrainer({
  script,
  strengthDeg,
  battery,
  advertising,
  switchedOn,
  patchy,
  stranger,
}: Switches): void {
  trainer.wearer.settings = WEARER_SCRIPTS[script](strengthDeg);
  Object.assign(trainer, { battery, advertising, patchy });
  trainer.switchOn(switchedOn);
  otherTrainer.switchOn(stranger);
}
setUpTrainer(switches.get());
switches.subscribe(setUpTrainer);

const link = createStandInLink(
  systemClock,
  [trainer, otherTrainer],
  switched(({ bluetoothOn }) => (bluetoothOn ? 'ready' : 'bluetoothOff')),
);

export function followPrompt(prompt: Prompt | null): void {
  trainer.follow(prompt);
  otherTrainer.follow(prompt);
}

/** The stand-in's link, with counts for the panel. */
export const previewLink: TrainerLink = {
  ...link,
  scan(...listeners) {
    scansStarted.set(scansStarted.get() + 1);
    return link.scan(...listeners);
  },
  connect(bleId, listener) {
    if (!trainer.isReachable) {
      connectionsRefused.set(connectionsRefused.get() + 1);
    }
    return link.connect(bleId, listener);
  },
};
