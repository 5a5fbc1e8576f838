const ENTRY_SEPARATOR = /[,\n]/;

/** Splits a table written as comma- or line-separated text into its entries. */
export function parseList(text) {
  return text
    .split(ENTRY_SEPARATOR)
    .map((entry) => entry.trim())
    .filter(Boolean);
}
