import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * A `useMutation` in which a call made while another is in flight shares that call's result. `isPending` disables a
 * button only after the next render, which the second tap of a double tap can precede.
 */
export function useExclusiveMutation({ mutationFn, ...options }) {
  const pendingResultRef = useRef(null);
  return useMutation({
    ...options,
    mutationFn(variables) {
      pendingResultRef.current ??= mutationFn(variables).finally(() => {
        pendingResultRef.current = null;
      });
      return pendingResultRef.current;
    },
  });
}
