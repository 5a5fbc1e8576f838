export * from './limits.js';
export { selectChatEntryName } from './exports/file-names.js';
export { selectRecentMessages } from './exports/recent-messages.js';
export { findSearchMatches } from './search/matches.js';
export { normalizeSearchText } from './search/normalize.js';
export { buildSearchText, getSearchTermSets } from './search/terms.js';
export { isValidEmail, normalizeName, sanitizeText, truncateText } from './text.js';
