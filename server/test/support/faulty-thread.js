// A substitute for src/digests/thread.js, which fails in the way that the task names.
export function buildDigest({ failureMode }) {
  while (failureMode === 'infiniteLoop');
  if (failureMode === 'exit') process.exit(1);
  return { items: [] };
}
