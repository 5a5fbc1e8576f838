const LINK =
  /(?:https?:\/\/|www\.|[a-z][\w.-]{0,63}\.(?:com|org|net|gov|il|uk|io|ly|gle|app)\/)\S+|[\w.+-]{1,64}@[\w-]+\.[\w.]*\w/u;
const NUMBER = /[£$€₪₹]?\d+(?:[.:/]\d+|,\d{3}(?!\d))*[%₪€$]?/u;
/** Includes inner quote marks (don't, ש"ח), a closing geresh (ג׳) and a gender suffix (מתנדב/ת). */
const WORD = /\p{L}[\p{L}\p{M}]*(?:['’‘`´׳״"”]\p{L}+)*(?:(?<=[א-ת])(?:['׳’]|[/.](?:ות|[התי])(?!\p{L})))?/u;
const EMOJI = /(?:\p{Extended_Pictographic}|✓)(?:\p{Emoji_Modifier}|\uFE0F|\u200D\p{Extended_Pictographic})*/u;
/** The commonest kind of WORD. Trying it first halves the time of splitting. */
const SIMPLE_WORD = /[A-Za-zא-ת]+(?=[ ,!?\n]|\. |$)/u;

const TOKEN = new RegExp([SIMPLE_WORD, LINK, NUMBER, EMOJI, WORD].map((pattern) => pattern.source).join('|'), 'gu');
const KIND_PATTERNS = Object.entries({ url: LINK, number: NUMBER, emoji: EMOJI }).map(([kind, pattern]) => ({
  kind,
  pattern: new RegExp(`^(?:${pattern.source})`, 'u'),
}));

/** Returns the words, numbers, emoji and URLs of `text`, in order. */
export function splitTokens(text) {
  return text.match(TOKEN) ?? [];
}

/** @returns {'url' | 'number' | 'emoji' | 'word'} */
export function getTokenKind(tokenText) {
  return KIND_PATTERNS.find(({ pattern }) => pattern.test(tokenText))?.kind ?? 'word';
}

export const CURRENCY_SYMBOL = /[£$€₪₹]/g;
export const NON_DIGITS = /\D/g;
