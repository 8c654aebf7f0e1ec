import { Practice } from './practice';

/** What the gauge reads at the end of each [degrees, seconds]. */
function readings(...spells) {
  const practice = new Practice();
  let uptime = 0;
  return spells.map(([deg, seconds]) =>
    Array.from({ length: seconds * 20 }, () =>
      practice.liftDeg({ angleTenths: deg * 10 }, (uptime += 50)),
    ).at(-1),
  );
}

test('after she lies down by 10°, her lifts read true within seconds', () => {
  expect(readings([40, 3], [30, 2], [33, 3], [30, 1], [33, 3])).toEqual([
    0, 0, 3, 0, 3,
  ]);
});

test('after a smaller shift down, she need not keep still', () => {
  const lifts = Array(3)
    .fill([
      [36, 3],
      [39, 2],
    ])
    .flat();
  expect(readings([40, 3], ...lifts).slice(-2)).toEqual([0, 3]);
});

test('a trial lift held for 15 s stays a lift, and a lasting shift up becomes her rest', () => {
  expect(readings([40, 2], [43, 15], [40, 1], [45, 21], [48, 2])).toEqual([
    0, 3, 0, 0, 3,
  ]);
});

test.each([-4, -8])(
  'letting go of a push of %d° is never shown as a lift',
  deg => {
    const [, pushing, , released] = readings(
      [40, 2],
      [40 + deg, 1],
      [40 + deg, 4],
      [40, 1],
    );
    expect([pushing, released]).toEqual([deg, 0]);
  },
);
