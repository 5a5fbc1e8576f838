/**
 * Returns the engine's single copy of `text`, which it keeps for property names for as long as they are in use. Such
 * strings are compared by address, so `===`, `includes` and Map lookups need not read their characters.
 */
export function internString(text) {
  return Object.keys({ __proto__: null, [text]: true })[0];
}
