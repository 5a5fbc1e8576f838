/** Calls `listener` with the value of `selector` each time that value changes. Returns the unsubscribe function. */
export function subscribeToValue(store, selector, listener) {
  return store.subscribe((state, previousState) => {
    const value = selector(state);
    if (value !== selector(previousState)) listener(value);
  });
}
