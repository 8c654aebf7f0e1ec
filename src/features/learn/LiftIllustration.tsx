import { type ReactNode, useEffect, useState } from 'react';
import { Easing, StyleSheet } from 'react-native';
import { Across } from '../../components/Across';
import { Words } from '../../components/Words';
import { FloorPicture } from './FloorPicture';
import { useReducedMotion } from './useReducedMotion';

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
      <Words look="strong" color="good">
        Correct lift
      </Words>
      <Across style={styles.wrapped}>
        {PHASES.map(({ name, from, to }, i) => (
          <FloorPicture
            key={name}
            direction="up"
            effort={to && (from + to) / 2}
            caption={`${i + 1}. ${name}`}
          />
        ))}
      </Across>
      <Words look="strong" color="bad">
        Bearing down
      </Words>
      <Across>
        <FloorPicture
          direction="down"
          effort={1}
          caption="Avoid pushing down"
        />
      </Across>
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
      <Across>
        <Words look="strong" color="good" centred fill>
          Correct lift
        </Words>
        <Words look="strong" color="bad" centred fill>
          Bearing down
        </Words>
      </Across>
      <Across
        accessible
        role="img"
        aria-label="In a correct lift the muscles rise, hold and release. Bearing down pushes them lower."
      >
        <FloorPicture direction="up" effort={effort} caption={name} />
        <FloorPicture direction="down" effort={effort} caption={wrongName} />
      </Across>
    </>
  );
}

export function LiftIllustration({ playing }: { playing: boolean }): ReactNode {
  return useReducedMotion() ? <Stills /> : <Animation playing={playing} />;
}

const styles = StyleSheet.create({
  wrapped: { flexWrap: 'wrap' },
});
