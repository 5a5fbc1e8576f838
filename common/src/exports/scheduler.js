/** Too short to delay a tap noticeably. On a phone each yield waits for the next frame, so shorter slices mostly idle. */
const TIME_SLICE_MS = 25;
const ITERATIONS_PER_CLOCK_READ = 64;

/** Returns loops that share the UI thread by yielding to the event loop every TIME_SLICE_MS. */
export function createScheduler() {
  let deadline = Date.now() + TIME_SLICE_MS;

  /** Returns true if `runStep` has more work when the time slice ends. */
  function runTimeSlice(runStep) {
    for (let stepCount = 1; runStep(); stepCount += 1) {
      if (stepCount % ITERATIONS_PER_CLOCK_READ === 0 && Date.now() >= deadline) return true;
    }
    return false;
  }

  /** Calls `runStep` until it returns false. */
  async function repeat(runStep) {
    while (runTimeSlice(runStep)) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      deadline = Date.now() + TIME_SLICE_MS;
    }
  }

  function forEach(values, visitValue) {
    let index = 0;
    return repeat(() => {
      if (index === values.length) return false;
      visitValue(values[index]);
      index += 1;
      return true;
    });
  }

  /** Calls `visitLine` with the start offset of a line, then continues at the line after the offset it returns. */
  function forEachLine(text, visitLine) {
    const lineBreak = text.includes('\n') ? '\n' : '\r';
    let offset = 0;
    return repeat(() => {
      offset = text.indexOf(lineBreak, visitLine(offset)) + 1;
      return offset > 0;
    });
  }

  return { forEach, forEachLine };
}
