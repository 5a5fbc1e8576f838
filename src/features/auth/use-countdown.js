import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Returns the seconds left of `durationSeconds`, counted from mount. */
export function useCountdown(durationSeconds) {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  // Timers pause while the user is in the mail app, so each tick reads the clock instead of decrementing.
  useEffect(() => {
    const startMs = Date.now();
    const intervalId = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startMs) / millisecondsInSecond);
      setRemainingSeconds(Math.max(durationSeconds - elapsedSeconds, 0));
      if (elapsedSeconds >= durationSeconds) clearInterval(intervalId);
    }, millisecondsInSecond);
    return () => clearInterval(intervalId);
  }, [durationSeconds]);

  return remainingSeconds;
}
