import { DETERMINERS, PERSONAL_PRONOUNS, RELATIVES } from '../acts/cues.js';
import { matchPersonAt } from '../acts/people.js';
import { getTaskNounKind } from '../acts/task-nouns.js';
import { hasPhrase, matchPhraseAt, matchPhraseBefore } from '../text/phrases.js';
import { listPrecedingSentences } from './context.js';
import { getAntecedentFeatures } from './features/antecedent-features.js';
import { HEBREW_DEFINITE_PREFIX, isInflectedVerb, listNounPhrases } from './noun-phrases.js';

const MAX_SOURCE_COUNT = 6;
const CAPITALIZED = /^[A-Z][a-z]/;

function listOptions(context, todo, { clause, verbToken, tokens }) {
  const { sentence, message } = clause;
  const options = [];
  const addOptions = (source, position, distance, endOffset) =>
    listNounPhrases(source, endOffset).forEach((phrase, rank) => options.push({ phrase, position, distance, rank }));
  addOptions(sentence, 'sameSentence', 0, (verbToken ?? tokens[0] ?? clause).startOffset);
  listPrecedingSentences(context, sentence).forEach((earlier, distance) =>
    addOptions(earlier, earlier.message === message ? 'sameMessage' : 'earlierMessage', distance),
  );
  for (const source of todo.sources.slice(0, MAX_SOURCE_COUNT)) {
    if (source.message.index > message.index) addOptions(source, 'laterSource', 0);
  }
  return options;
}

/** Tells whether a phrase is surely a noun, and a person if `action` has "him" or "her". A wrong noun is worse than none. */
function canStandFor({ members, termIndex }, action, { sentence, start, tokens }) {
  const [head] = tokens;
  const isPerson = matchPersonAt(sentence, start, members) !== null || (start > 0 && CAPITALIZED.test(head.text));
  if (hasPhrase(action.tokens, PERSONAL_PRONOUNS))
    return (
      isPerson || tokens.some((token) => getTaskNounKind(token) === 'service' || matchPhraseAt([token], 0, RELATIVES))
    );
  if (isInflectedVerb(head) && head.language === 'en') return false;
  if (tokens.some(getTaskNounKind)) return true;
  if (isInflectedVerb(head) || (head.verbs.length > 0 && !matchPhraseBefore(sentence.tokens, start, DETERMINERS)))
    return false;
  return (
    isPerson ||
    tokens.length > 1 ||
    HEBREW_DEFINITE_PREFIX.test(head.normalized) ||
    matchPhraseBefore(sentence.tokens, start, DETERMINERS) !== null ||
    termIndex.countMessages(head.term) > 1
  );
}

/** Returns the NounPhrase that the pronoun or missing object of `act` stands for, if one reaches `minScore`, or null. */
export function findAntecedent(context, todo, act, minScore) {
  const { action, addressee } = act;
  const isInAct = (token) =>
    action.terms.includes(token.term) || token.verbs.some((verb) => verb.lemma === action.lemma);
  const isAddressee = (tokens) =>
    addressee !== null && context.chat.members.matchNameAt(tokens, 0)?.sender === addressee;
  const options = listOptions(context, todo, action).filter(
    ({ phrase: { tokens } }) => !tokens.some(isInAct) && !isAddressee(tokens),
  );
  const getFeatures = (option) => getAntecedentFeatures(context, todo, act, option);
  const candidates = options.filter(({ phrase }) => canStandFor(context.chat, action, phrase));
  const isInMessage = ({ phrase }) => phrase.sentence.message === action.clause.message;
  const hasOwnNoun = candidates.some((option) => isInMessage(option) && option.phrase.tokens.some(getTaskNounKind));
  const nearest = hasOwnNoun && act.type !== 'commitment' ? candidates.filter(isInMessage) : candidates;
  return context.model.choose('antecedent', todo, nearest, getFeatures, minScore)?.phrase ?? null;
}
