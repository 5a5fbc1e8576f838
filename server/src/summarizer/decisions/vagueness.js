// Tells whether the words of a decision are clear without the discussion before them.
import { ARTICLES } from '../languages/en/event-names.js';
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { isInNounPosition, splitPrefix } from '../threads/words.js';
import { CHOICE_SUBJECTS, NEGATIONS, OBJECT_PRONOUNS, PREDICATE_WORDS, VERB_MARKERS } from './cues.js';

const MIN_RULE_TOKEN_COUNT = 3;
const MAX_OPTION_TOKEN_COUNT = 3;
/** A statement with one of these says more than an option's name. */
const SENTENCE_CUES = ['contrast', 'resolution', 'rejection', 'outcome', 'rule', 'ruling', 'minutes'];
/** With more keywords than these, an outcome is clear without its subject. */
const MAX_SENTENCE_KEYWORD_COUNT = 2;
const MAX_FRAGMENT_KEYWORD_COUNT = 3;

const isFiniteHebrewVerb = ({ language, verbs }) => language === 'he' && verbs.some(({ subject }) => subject);

/** Tells whether `tokens` have a subject pronoun or a finite verb, unlike a noun phrase. */
export function hasPredicate(tokens) {
  return hasPhrase(tokens, PREDICATE_WORDS) || tokens.some(isFiniteHebrewVerb);
}

function opensNounPhrase(token) {
  if (token.kind === 'number') return true;
  if (token.language === 'he' && token.verbs.length > 0) return false;
  return token.term ? ['', 'ה'].includes(splitPrefix(token).prefix) : ARTICLES.includes(token.normalized);
}

/** After "let's" or "should we" comes a verb, even one that the verb table lacks. */
function followsModal({ tokens }, [first]) {
  const index = tokens.indexOf(first);
  return index > 0 && matchPhraseAt(tokens, index - 1, VERB_MARKERS) !== null;
}

/** Tells whether a statement's content is only the name of an option. */
export function isBareOption({ sentence, content, cues }) {
  const namesOption = cues.choice || cues.victory;
  if (!namesOption && (content.length > MAX_OPTION_TOKEN_COUNT || SENTENCE_CUES.some((label) => cues[label])))
    return false;
  if (hasPredicate(content) || followsModal(sentence, content) || !opensNounPhrase(content[0])) return false;
  if (namesOption) return true;
  return (
    // A definite Hebrew noun before other words is the subject of a sentence: "המזגן על 23".
    !(content.length > 1 && splitPrefix(content[0]).prefix && !content[1].normalized.startsWith('ה')) &&
    content.every(({ verbs }, index) => verbs.length === 0 || isInNounPosition(content, index))
  );
}

/** Tells whether a `statement` that is no bare option, and whose content has `keywords`, is unclear without its subject. */
export function isVague(statement, keywords) {
  const { content, cues } = statement;
  if (hasPhrase(content, OBJECT_PRONOUNS)) return true;
  const keywordCount = keywords.filter((keyword) => keyword.kind !== 'verb').length;
  const isRule = cues.ruling || cues.minutes || matchPhraseAt(content, 0, NEGATIONS) !== null;
  if (keywordCount > 0 && content.length >= MIN_RULE_TOKEN_COUNT && (isRule || hasPhrase(content, CHOICE_SUBJECTS)))
    return false;
  if (!hasPredicate(content)) return keywordCount <= MAX_FRAGMENT_KEYWORD_COUNT;
  const opensWithNoun = opensNounPhrase(content[0]) && content[0].verbs.length === 0;
  return (!opensWithNoun || content.length <= 2) && keywordCount <= MAX_SENTENCE_KEYWORD_COUNT;
}
