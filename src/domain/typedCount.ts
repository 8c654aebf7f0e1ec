/** What she typed for a count. Nothing typed is no answer, which is not a zero. */
export function readCount(
  typed: string,
  [least, most]: readonly [number, number],
): { count: number | null; error?: string } {
  const text = typed.normalize('NFKC').trim();
  if (text === '') return { count: null };
  const count = /^\d+$/.test(text) ? Number(text) : NaN;
  return count >= least && count <= most
    ? { count }
    : {
        count: null,
        error: `Enter one whole number from ${least} to ${most}, or leave it empty.`,
      };
}
