import { DETERMINERS, RELATIVES } from '../../acts/cues.js';
import { isConjunctionAt } from '../../acts/enumeration.js';
import { getTaskNounKind } from '../../acts/task-nouns.js';
import { matchPhraseAt } from '../../text/phrases.js';
import { isPrepositionAt } from '../antecedents/verb-phrases.js';

/** Returns the length of the name that opens "Dana your bike has to go", or 0. In "Dana has to go" it is the subject. */
function measureLeadingVocative(members, { addressee, action }, tokens) {
  const name = action.category === 'statement' && members.matchNameAt(tokens, 0);
  if (!name || name.sender !== addressee) return 0;
  return tokens[name.end]?.term || matchPhraseAt(tokens, name.end, DETERMINERS) ? name.end : 0;
}

/** Tells whether a commitment ends with whoever it answers: "I'll do the hall Karen", "I'll take you aunty". */
function hasTrailingVocative(members, { type }, tokens) {
  const index = tokens.length - 1;
  const { term, text, normalized, language, verbs } = tokens[index - 1];
  if (type !== 'commitment' || language !== 'en' || text !== normalized) return false;
  if (!members.matchNameAt(tokens, index) && !matchPhraseAt(tokens, index, RELATIVES)) return false;
  if (!term)
    return (
      normalized === 'you' ||
      (['up', 'out', 'back'].includes(normalized) && tokens.some((token) => token.normalized === 'you'))
    );
  const followsVerb =
    index > 1 && verbs.length > 0 && (isConjunctionAt(tokens, index - 2) || isPrepositionAt(tokens, index - 2));
  return !followsVerb && (members.matchNameAt(tokens, index) !== null || getTaskNounKind(tokens[index - 1]) !== null);
}

/** Returns `tokens`, the words after the verb of `act`, without the name of whoever is addressed. */
export function removeVocative({ members }, act, tokens) {
  if (tokens.length < 2) return tokens;
  if (hasTrailingVocative(members, act, tokens)) return tokens.slice(0, -1);
  const vocativeLength = measureLeadingVocative(members, act, tokens);
  return vocativeLength > 0 ? tokens.slice(vocativeLength) : tokens;
}
