import { appendToGroup } from '../text/collections.js';

/** The Latin and Hebrew spellings of each sound. Letters that one script often leaves unwritten (a, e, h, א) have none. */
const SPELLINGS_BY_SOUND = {
  d: 'd ד',
  g: 'g j ג',
  k: 'ch kh ck c k q ח כ ך ק',
  ks: 'x',
  l: 'l ל',
  m: 'm מ ם',
  n: 'n נ ן',
  p: 'ph p f פ ף',
  r: 'r ר',
  s: 'sh s ש ס',
  t: 'th t ט ת',
  w: 'b v w o u ב ו',
  y: 'ee i y י',
  z: 'tz ts z ז צ ץ',
};

/** Hebrew may or may not write it: עמרי and עומר both start with "o". */
const INITIAL_VOWEL = /^(?:[aeiou]+|[אע][וי]?)/;

/** Returns `{ spelling, sound }` entries by the character code that they start with, the longest spelling first. */
function indexSounds() {
  const entries = Object.entries(SPELLINGS_BY_SOUND)
    .flatMap(([sound, spellings]) => spellings.split(' ').map((spelling) => ({ spelling, sound })))
    .sort((left, right) => right.spelling.length - left.spelling.length);
  const entriesByCode = new Map();
  for (const entry of entries) appendToGroup(entriesByCode, entry.spelling.charCodeAt(0), entry);
  return entriesByCode;
}

const SOUNDS_BY_FIRST_CODE = indexSounds();

/** Returns the entry of the longest spelling at `name[offset]`, or null for a letter without a sound. */
function matchSound(name, offset) {
  const entries = SOUNDS_BY_FIRST_CODE.get(name.charCodeAt(offset));
  for (let index = 0; entries && index < entries.length; index++) {
    const { spelling } = entries[index];
    if (spelling.length === 1 || name.startsWith(spelling, offset)) return entries[index];
  }
  return null;
}

/** Returns a key that a name shares with its transliteration: "katya" and "קטיה" both give "kty". */
export function getSoundKey(name) {
  let offset = INITIAL_VOWEL.exec(name)?.[0].length ?? 0;
  let key = offset > 0 ? 'a' : '';
  while (offset < name.length) {
    const entry = matchSound(name, offset);
    const length = entry?.spelling.length ?? 1;
    const isRepeatedLetter = length === 1 && offset + 1 < name.length && name[offset] === name[offset + 1];
    if (entry && !isRepeatedLetter) key += entry.sound;
    offset += length;
  }
  return key;
}
