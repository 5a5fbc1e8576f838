import { findAmountIndex, isAmountAt } from '../acts/amounts.js';
import { CURRENCIES, DEMONSTRATIVES, PRONOUNS } from '../acts/cues.js';
import { isConjunctionAt } from '../acts/enumeration.js';
import { isFirstName } from '../acts/people.js';
import * as en from '../languages/en/todo-title.js';
import * as he from '../languages/he/todo-title.js';
import { findPhrase, matchPhraseAt } from '../text/phrases.js';
import { joinTokens } from './title-words.js';

const LOWER_CASE_LETTER = /[a-z]/;

export const TITLE_RULES = { en, he };

/**
 * Returns `tokens`, the object of `act`, as title text, with `antecedent` in place of a pronoun or a missing object.
 */
export function formatObject({ members }, act, tokens, antecedent) {
  const { clause, verbToken, category } = act.action;
  const rules = TITLE_RULES[clause.language];
  const isShouted = clause.language === 'en' && !LOWER_CASE_LETTER.test(clause.text);
  const requesterName = act.type === 'commitment' ? null : members.getFirstName(clause.message.sender);
  const verbTenses = verbToken?.verbs.map((verb) => verb.tense) ?? [];
  const keepsOpening =
    (category === 'statement' && clause.language === 'he') ||
    act.form === 'neededHelper' ||
    (verbToken?.endOffset <= tokens[0]?.startOffset && !(isConjunctionAt(tokens, 0) && tokens[0].verbs.length === 0));
  const formatWords = (words) => {
    const text = joinTokens(words, (token, index) =>
      rules.rewriteWord(token, {
        requesterName,
        lemma: act.action.lemma,
        verbTenses,
        followsNewVerb: token === tokens[0] && !keepsOpening,
        previousWord: words[index - 1]?.normalized,
        nextWord: words[index + 1]?.normalized,
      }),
    );
    return isShouted ? text.toLowerCase() : text;
  };
  if (!antecedent) return formatWords(tokens);

  // A missing object follows the last verb: "לקפוץ לחנות ולהביא".
  const finalVerb = clause.language === 'he' ? tokens.at(-1)?.verbs[0] : undefined;
  const gapIndex = finalVerb ? tokens.length : 0;
  const { start, end } = findPhrase(tokens, PRONOUNS) ??
    findPhrase(tokens, DEMONSTRATIVES) ?? { start: gapIndex, end: gapIndex };
  const noun = rules.formatAntecedent(antecedent.tokens, {
    pronoun: end > start ? tokens[start].normalized : null,
    lemma: (finalVerb ?? act.action).lemma,
    isName: isFirstName(antecedent.tokens[0]) || members.matchNameAt(antecedent.tokens, 0) !== null,
    isSentenceStart: antecedent.start === 0,
  });
  return [formatWords(tokens.slice(0, start)), noun, formatWords(tokens.slice(end))].join(' ');
}

/** Returns the amount that the message of a payment gives before the clause of `action`, or an empty string. */
export function formatMissingAmount({ category, tokens, clause }) {
  if (category !== 'pay' || findAmountIndex(tokens) !== -1) return '';
  const earlier = clause.message.tokens.filter((token) => token.endOffset <= clause.endOffset);
  const index = earlier.findLastIndex((_, position) => isAmountAt(earlier, position));
  return index === -1
    ? ''
    : joinTokens(earlier.slice(index, matchPhraseAt(earlier, index + 1, CURRENCIES)?.end ?? index + 1));
}
