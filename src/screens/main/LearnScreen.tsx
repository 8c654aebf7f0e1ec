import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { HStack } from '../../components/HStack';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { AppText } from '../../components/AppText';
import { PublisherLinks } from '../../features/account/PublisherLinks';
import { LESSONS, STEPS } from '../../features/learn/lessons';
import { LiftIllustration } from '../../features/learn/LiftIllustration';

export function LearnScreen(): ReactNode {
  return (
    <Screen inTabs kicker="Learn" title="Lift up and in">
      <Card>
        <LiftIllustration playing={useIsFocused()} />
        <AppText color="softText">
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
      {LESSONS.map(([title, text]) => (
        <Card key={title}>
          <AppText variant="strong" role="heading">
            {title}
          </AppText>
          <AppText color="softText">{text}</AppText>
        </Card>
      ))}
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
