// A worker thread module that fails in the way that the task names.
export function runTask({ failureMode }) {
  while (failureMode === 'infiniteLoop');
  if (failureMode === 'exit') process.exit(1);
  return { items: [] };
}
