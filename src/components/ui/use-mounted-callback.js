import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a stable function that calls the latest `callback`, and does nothing after unmounting. */
export function useMountedCallback(callback) {
  const callbackRef = useRef(null);
  useLayoutEffect(() => {
    callbackRef.current = callback;
    return () => {
      callbackRef.current = null;
    };
  });
  return useCallback((...callbackArguments) => callbackRef.current?.(...callbackArguments), []);
}
