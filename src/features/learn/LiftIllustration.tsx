import { type ReactNode, useEffect, useState } from 'react';
import { Easing, StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { HStack } from '../../components/HStack';
import { AppText } from '../../components/AppText';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { spacing } from '../../theme/spacing';
import { FloorPicture } from './FloorPicture';

const PHASE_MS = 1600;
const STEP_MS = 40;
const PHASES = [
  { name: 'Rest', wrongName: 'Rest', from: 0, to: 0 },
  { name: 'Lift', wrongName: 'Push', from: 0, to: 1 },
  { name: 'Hold', wrongName: 'Strain', from: 1, to: 1 },
  { name: 'Release', wrongName: 'Release', from: 1, to: 0 },
];

function Frame({
  title,
  caption,
  effort,
}: {
  title: string;
  caption: string;
  effort: number;
}): ReactNode {
  return (
    <>
      <HStack>
        <AppText variant="strong" fill>
          {title}
        </AppText>
        <AppText variant="strong" color={effort < 0 ? 'bad' : 'good'}>
          {caption}
        </AppText>
      </HStack>
      <FloorPicture effort={effort} />
    </>
  );
}

function Stills(): ReactNode {
  return (
    <>
      <Frame title="Correct lift" caption="1. Rest" effort={0} />
      <Frame title="Correct lift" caption="2. Lift and hold" effort={1} />
      <Frame title="Correct lift" caption="3. Release" effort={0} />
      <Frame title="Bearing down" caption="Avoid this" effort={-1} />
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
      <Frame title="Correct lift" caption={name} effort={effort} />
      <Divider />
      <Frame title="Wrong: bearing down" caption={wrongName} effort={-effort} />
    </>
  );
}

export function LiftIllustration({ playing }: { playing: boolean }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label="The pelvis from the side. In a correct lift the pelvic floor rises, tilts the trainer, and the gauge goes up. Bearing down pushes them all lower."
      style={styles.frames}
    >
      {useReducedMotion() ? <Stills /> : <Animation playing={playing} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frames: { gap: spacing.sm },
});
