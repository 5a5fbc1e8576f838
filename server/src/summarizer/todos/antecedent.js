import { canStandFor } from './antecedent-constraints.js';
import { listPrecedingSentences } from './context.js';
import { getAntecedentFeatures } from './features/antecedent-features.js';
import { listNounPhrases } from './noun-phrases.js';

const MAX_SOURCE_COUNT = 6;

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

/**
 * Returns the NounPhrase that the pronoun or missing object of `act` stands for, if one reaches `minScore`, or null.
 */
export function findAntecedent(context, todo, act, minScore) {
  const { action, addressee, utterance } = act;
  const isInAct = (token) =>
    action.terms.includes(token.term) || token.verbs.some((verb) => verb.lemma === action.lemma);
  const addressees = [addressee, utterance.addressee?.sender].filter(Boolean);
  const isAddressee = (tokens) => addressees.includes(context.chat.members.matchNameAt(tokens, 0)?.sender);
  const options = listOptions(context, todo, action).filter(
    ({ phrase: { tokens } }) => !tokens.some(isInAct) && !isAddressee(tokens),
  );
  const getFeatures = (option) => getAntecedentFeatures(context, todo, act, option);
  const candidates = options.filter(({ phrase }) => canStandFor(context.chat, action, phrase));
  return context.model.choose('antecedent', todo, candidates, getFeatures, minScore)?.phrase ?? null;
}
