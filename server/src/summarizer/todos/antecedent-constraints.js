import { DETERMINERS, PERSONAL_PRONOUNS, PLACE_PREPOSITIONS, RELATIVES, SUBJECTS } from '../acts/cues.js';
import { isFirstName, matchPersonAt } from '../acts/people.js';
import { getTaskNounKind, isUnprefixedTaskNoun } from '../acts/task-nouns.js';
import { hasPhrase, matchPhraseAt, matchPhraseBefore } from '../text/phrases.js';
import { HEBREW_DEFINITE_PREFIX, isInflectedVerb } from './noun-phrases.js';

const CAPITALIZED = /^[A-Z][a-z]/;
/** Hebrew pronouns do not tell a person from a thing, but these verbs do. */
const VERBS_WITH_PERSONAL_OBJECTS = ['להסיע', 'לשאול', 'לתזכר', 'ליידע'];

function isPerson(members, { sentence, start, tokens }) {
  const isName = matchPersonAt(sentence, start, members) !== null || (start > 0 && CAPITALIZED.test(tokens[0].text));
  return isName || hasPhrase(tokens, RELATIVES);
}

function isPlace({ sentence, start, tokens: [head] }) {
  const hasPlacePrefix = head.normalized.startsWith('ב') && !isUnprefixedTaskNoun(head) && !isFirstName(head);
  return hasPlacePrefix || matchPhraseBefore(sentence.tokens, start, PLACE_PREPOSITIONS) !== null;
}

/** Tells whether a phrase without a listed noun is still likely to be a noun. */
function isUnlistedNoun({ members, termIndex }, action, phrase) {
  const { sentence, start, tokens } = phrase;
  const [head] = tokens;
  if (matchPhraseBefore(sentence.tokens, start, DETERMINERS)) return true;
  if (head.verbs.length > 0) return false;
  // An English pronoun for a person is one of PERSONAL_PRONOUNS.
  if (isFirstName(head) && head.language === 'en') return false;
  if (isPerson(members, phrase) || HEBREW_DEFINITE_PREFIX.test(head.normalized)) return true;
  return sentence.message === action.clause.message && (tokens.length > 1 || termIndex.countMessages(head.term) > 1);
}

/** Tells whether the pronoun or missing object of `action` can stand for `phrase`. A wrong noun is worse than none. */
export function canStandFor(chat, action, phrase) {
  const { tokens } = phrase;
  if (matchPhraseAt(tokens, 0, SUBJECTS)?.label === 'someone') return false;
  if (hasPhrase(action.tokens, PERSONAL_PRONOUNS) || VERBS_WITH_PERSONAL_OBJECTS.includes(action.lemma))
    return (
      isPerson(chat.members, phrase) ||
      (action.category === 'contact' && tokens.some((token) => getTaskNounKind(token) === 'service'))
    );
  if (action.isAnaphoric && isPlace(phrase)) return false;
  if (isInflectedVerb(tokens[0])) return tokens[0].language === 'he' && getTaskNounKind(tokens[0]) !== null;
  return tokens.some(getTaskNounKind) || isUnlistedNoun(chat, action, phrase);
}
