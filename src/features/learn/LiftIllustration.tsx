import { type ReactNode, useEffect, useState } from 'react';
import { Easing, StyleSheet } from 'react-native';
import { HStack } from '../../components/HStack';
import { AppText } from '../../components/AppText';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { FloorPicture } from './FloorPicture';

const PHASE_MS = 1600;
const STEP_MS = 40;
const PHASES = [
  { name: 'Rest', wrongName: 'Rest', from: 0, to: 0 },
  { name: 'Lift', wrongName: 'Push', from: 0, to: 1 },
  { name: 'Hold', wrongName: 'Strain', from: 1, to: 1 },
  { name: 'Release', wrongName: 'Release', from: 1, to: 0 },
];

function Stills(): ReactNode {
  return (
    <>
      <AppText variant="strong" color="good">
        Correct lift
      </AppText>
      <HStack style={styles.wrapped}>
        {PHASES.map(({ name, from, to }, i) => (
          <FloorPicture
            key={name}
            direction="up"
            effort={to && (from + to) / 2}
            caption={`${i + 1}. ${name}`}
          />
        ))}
      </HStack>
      <AppText variant="strong" color="bad">
        Bearing down
      </AppText>
      <HStack>
        <FloorPicture
          direction="down"
          effort={1}
          caption="Avoid pushing down"
        />
      </HStack>
    </>
  );
}

function Animation({ playing }: { playing: boolean }): ReactNode {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    if (!playing) return;
    const timer = setInterval(() => setElapsedMs(ms => ms + STEP_MS), STEP_MS);
    return () => clearInterval(timer);
  }, [playing]);

  const { name, wrongName, from, to } =
    PHASES[Math.floor(elapsedMs / PHASE_MS) % PHASES.length];
  const effort =
    from +
    (to - from) * Easing.inOut(Easing.quad)((elapsedMs % PHASE_MS) / PHASE_MS);
  return (
    <>
      <HStack>
        <AppText variant="strong" color="good" centered fill>
          Correct lift
        </AppText>
        <AppText variant="strong" color="bad" centered fill>
          Bearing down
        </AppText>
      </HStack>
      <HStack
        accessible
        role="img"
        aria-label="In a correct lift the muscles rise, hold and release. Bearing down pushes them lower."
      >
        <FloorPicture direction="up" effort={effort} caption={name} />
        <FloorPicture direction="down" effort={effort} caption={wrongName} />
      </HStack>
    </>
  );
}

export function LiftIllustration({ playing }: { playing: boolean }): ReactNode {
  return useReducedMotion() ? <Stills /> : <Animation playing={playing} />;
}

const styles = StyleSheet.create({
  wrapped: { flexWrap: 'wrap' },
});
