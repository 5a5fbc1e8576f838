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

const SOUNDS = new Map(
  Object.entries(SPELLINGS_BY_SOUND).flatMap(([sound, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, sound]),
  ),
);
/** Hebrew may or may not write it: עמרי and עומר both start with "o". */
const INITIAL_VOWEL = /^(?:[aeiou]+|[אע][וי]?)/;
const REPEATED_LETTER = /([^e])(?=\1)/g;
const SPELLING = new RegExp([...SOUNDS.keys()].sort((left, right) => right.length - left.length).join('|'), 'g');

/** Returns a key that a name shares with its transliteration: "katya" and "קטיה" both give "kty". */
export function getSoundKey(name) {
  const startsWithVowel = INITIAL_VOWEL.test(name);
  const letters = (startsWithVowel ? name.replace(INITIAL_VOWEL, '') : name).replace(REPEATED_LETTER, '');
  let key = startsWithVowel ? 'a' : '';
  for (const spelling of letters.match(SPELLING) ?? []) key += SOUNDS.get(spelling);
  return key;
}
