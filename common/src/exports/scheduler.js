/** Too short to delay a tap noticeably. On a phone each yield waits for a frame, so shorter slices mostly idle. */
const TIME_SLICE_MS = 25;

/** Lets the loops of one task share the UI thread, by yielding to the event loop every TIME_SLICE_MS. */
export function createScheduler() {
  let deadline = Date.now() + TIME_SLICE_MS;

  /** Calls `runStep` with 0, and then with each position that it returns, until one reaches `endPosition`. */
  async function runSteps(endPosition, runStep) {
    for (let position = 0; position < endPosition; position = runStep(position)) {
      if (Date.now() < deadline) continue;
      await new Promise((resolve) => setTimeout(resolve, 0));
      deadline = Date.now() + TIME_SLICE_MS;
    }
  }

  return { runSteps };
}
