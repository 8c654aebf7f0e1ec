import { readCount } from './typedCount';

test.each([
  [' ', null],
  ['0', 0],
  [' 07 ', 7],
  ['１２', 12],
  ['99', 99],
])('"%s" is %s', (typed, count) => {
  expect(readCount(typed, [0, 99])).toEqual({ count });
});

test.each(['100', '-1', '2.5', '3-4', '1e1', 'few'])(
  '"%s" is refused with the range',
  typed => {
    expect(readCount(typed, [0, 99]).error).toContain('0 to 99');
  },
);
