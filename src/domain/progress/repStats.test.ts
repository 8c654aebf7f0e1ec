import storedByVersion2 from '../../../testing/storedByVersion2.json';
import { OVERVIEW_VERSION, repStats } from './repStats';

// If these figures have to change, raise the version with them: phones hold the old ones.
test('the version names the formula that the cached overviews were made by', () => {
  const { reps } = JSON.parse(storedByVersion2['sessions/s']).record;
  const pushed = { ...reps[0], fault: 'bearingDown', peakDeg: 0, lowDeg: -4 };
  const coughed = { ...pushed, outcome: 'dipped', peakDeg: 9, releaseDeg: 7 };
  expect([
    OVERVIEW_VERSION,
    repStats({ routine: 'quick', reps: [...reps, pushed, coughed] }),
  ]).toEqual([
    4,
    {
      liftCount: 3,
      heldCount: 2,
      notLetGoCount: 1,
      pushCount: 1,
      typicalLiftDeg: 3,
      typicalHoldSec: 5,
    },
  ]);
});
