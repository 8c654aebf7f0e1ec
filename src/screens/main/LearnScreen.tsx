import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { HStack } from '../../components/HStack';
import { Card } from '../../components/Card';
import { type IconGlyph, Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { AppText } from '../../components/AppText';
import { correctMeaning } from '../../constants/labels';
import { PublisherLinks } from '../../features/account/PublisherLinks';
import { LiftIllustration } from '../../features/learn/LiftIllustration';

const STEPS: [IconGlyph, string][] = [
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

export function LearnScreen(): ReactNode {
  return (
    <Screen inTabs kicker="Learn" title="Lift up and in">
      <Card>
        <LiftIllustration playing={useIsFocused()} />
        <AppText variant="small" color="softText">
          The pelvic floor is a sling of muscle across the base of the pelvis. A
          lift raises it. Bearing down does the opposite.
        </AppText>
      </Card>
      <Card title="How to do it">
        {STEPS.map(([icon, text]) => (
          <HStack key={icon}>
            <Icon name={icon} color="accent" />
            <AppText fill>{text}</AppText>
          </HStack>
        ))}
      </Card>
      <Card title="What to expect">
        <AppText>
          Degrees show how far the trainer tilts as you lift. {correctMeaning()}
        </AppText>
        <AppText>
          Small lifts are normal at first. Going the right way matters most.
        </AppText>
        <AppText>
          Clinical guidance advises at least three months of training.
        </AppText>
      </Card>
      <Card>
        <AppText variant="strong">More materials on the website</AppText>
        <AppText color="softText">
          The companion website has further guides, and shows the same sessions
          as this app.
        </AppText>
        <PublisherLinks />
      </Card>
    </Screen>
  );
}
