import type { IconGlyph } from '../../components/Icon';
import { correctMeaning } from '../../constants/labels';

export const STEPS: [IconGlyph, string][] = [
  [
    'arrow-up',
    'Squeeze as if holding back wind and urine, and draw the muscles up and in. Do not push down.',
  ],
  ['wind', 'Keep breathing, and keep your buttocks and thighs relaxed.'],
  [
    'anchor',
    'Keep your hips still. The trainer senses tilt, so it cannot tell a hip movement from a lift.',
  ],
  ['feather', 'Let go fully after each lift.'],
  ['alert-circle', 'Stop if it hurts, and tell your prescriber.'],
  ['clipboard', 'Follow your prescriber’s plan for how often to train.'],
];

export const LESSONS: [title: string, text: string][] = [
  [
    'What to expect',
    `Degrees show how far the trainer tilts as you lift. ${correctMeaning()} Small lifts are normal at first: going the right way matters most. Give it at least three months.`,
  ],
  [
    'Fast lifts',
    'Holds build stamina. Fast lifts teach the muscles to react in time for a cough. Lift firmly for one second, then let go all the way before the next.',
  ],
  [
    'Positions',
    'Most women find lying down easiest, then sitting, then standing. Move on when your prescriber says so. Your degrees will differ in each, so Steady compares like with like.',
  ],
  [
    'Lift before you cough',
    'Use your lift in daily life, without the trainer. Draw up just before you cough, sneeze, laugh or pick something up, and let go afterwards.',
  ],
  [
    'A sudden urge',
    'Hurrying makes it worse. Keep still, or sit down. Breathe slowly, and do five to ten fast lifts. When the urge has eased, walk calmly to the toilet.',
  ],
  [
    'When to ask for help',
    'Tell your prescriber if training hurts, if you feel heaviness or a bulge, if you cannot find the lift, or if nothing has changed after three months. See a doctor promptly about blood in your urine or pain when you pass it.',
  ],
];
