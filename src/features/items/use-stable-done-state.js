import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { isDone } from './item-order';

/**
 * Keeps a toggled to-do at its list position until the screen loses focus, so that an accidental tap can be reversed.
 * Sort and filter with `isListedAsDone`, and call `retainDoneState` with the to-do before it is toggled.
 */
export function useStableDoneState() {
  const [initialDoneById, setInitialDoneById] = useState({});

  const isListedAsDone = useCallback((todo) => initialDoneById[todo.id] ?? isDone(todo), [initialDoneById]);
  const retainDoneState = useCallback(
    (todo) => setInitialDoneById((retained) => ({ [todo.id]: isDone(todo), ...retained })),
    [],
  );
  const resetDoneStates = useCallback(() => setInitialDoneById({}), []);
  useFocusEffect(useCallback(() => resetDoneStates, [resetDoneStates]));

  return { isListedAsDone, retainDoneState, resetDoneStates };
}
