import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Across } from '../../components/Across';
import { Card } from '../../components/Card';
import { type Glyph, Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { Words } from '../../components/Words';
import { LiftIllustration } from '../../features/learn/LiftIllustration';

const STEPS: [Glyph, string][] = [
  [
    'arrow-up',
    'Squeeze as if holding back wind and urine, and draw the muscles up and in. Do not push down.',
  ],
  ['wind', 'Keep breathing while you hold.'],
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
    <Page inTabs kicker="Learn" title="Lift up and in">
      <Card>
        <LiftIllustration playing={useIsFocused()} />
        <Words look="small" color="softText">
          The pelvic floor is a sling of muscle across the base of the pelvis. A
          lift raises it. Bearing down does the opposite.
        </Words>
      </Card>
      <Card title="How to do it">
        {STEPS.map(([icon, words]) => (
          <Across key={icon}>
            <Icon name={icon} color="accent" />
            <Words fill>{words}</Words>
          </Across>
        ))}
      </Card>
      <Card>
        <Words look="strong">More materials on the website</Words>
        <Words color="softText">
          The companion website has further guides, and shows the same sessions
          as this app.
        </Words>
      </Card>
    </Page>
  );
}
