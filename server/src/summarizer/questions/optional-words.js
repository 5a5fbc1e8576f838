const OPTIONAL_ENDS = /^(?:\S+\? )+|(?: \S+\?)+$/g;

/**
 * Returns `phrases` without their optional first and last words. They occur in the same messages, and a search for them
 * no longer stops at every "the".
 */
export const removeOptionalEnds = (phrases) => phrases.map((phrase) => phrase.replace(OPTIONAL_ENDS, ''));
