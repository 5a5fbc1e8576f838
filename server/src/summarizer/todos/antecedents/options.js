import { MODALS, QUANTIFIERS } from '../../acts/cues.js';
import { getUtterance } from '../../acts/index.js';
import { getImpliedLemma, getTaskNounKind } from '../../acts/task-nouns.js';
import { matchPhraseAt, matchPhraseBefore } from '../../text/phrases.js';
import { getTokenAt, hasTerm } from '../../text/tokens.js';
import { listPrecedingSentences } from '../context.js';
import { isLikely } from '../todo.js';
import { canFillGap, isLikelyNoun, requiresPerson } from './constraints.js';
import { listNounPhrases } from './noun-phrases.js';

const MAX_SOURCE_COUNT = 6;
/**
 * A phrase beyond the nearest sentences, or an unlisted noun in an earlier message, hardly ever scores higher than this,
 * so a stricter search skips them.
 */
const MAX_DISTANT_SCORE = -0.6;
const NEAR_SENTENCE_COUNT = 4;
const FAR_SENTENCE_COUNT = 8;

function isDigression({ turns }, { message, tokens, index }) {
  const { markers, utterances } = turns[message.index];
  if (utterances[index].acts.some((act) => act.type === 'request' && isLikely(act) && !act.action.isAnaphoric))
    return true;
  const isNegated = tokens[0].normalized === 'no' || matchPhraseAt(tokens, 0, MODALS)?.label === 'negation';
  // A refusal or an excuse is about its writer's circumstances, and not about the task.
  return isNegated || markers.refusal || markers.excuse;
}

/** Tells whether `phrase` repeats a word of `act`, or names whoever is to act. */
function isPartOfAct({ members }, { action, addressee, utterance, subject }, phrase) {
  const { tokens, head, referent, sentence } = phrase;
  for (const { term } of tokens) if (action.terms.includes(term)) return true;
  if (action.lemma !== null && (head.verbs[0]?.lemma ?? getImpliedLemma(head)) === action.lemma) return true;
  if (subject === 'everyone' && matchPhraseBefore(sentence.tokens, phrase.start, QUANTIFIERS)) return true;
  const sender = referent === 'name' && members.matchNameAt(tokens, 0)?.sender;
  return Boolean(sender) && (sender === addressee || sender === utterance.addressee?.sender);
}

/** Tells whether another member has promised to do with `phrase` much what `act` promises. */
function isPromisedByOther(context, { type, action, turn }, { sentence, head }) {
  if (type !== 'commitment' || sentence.message.sender === turn.message.sender) return false;
  const isSamePromise = (other) =>
    other.type === type && other.action.category === action.category && other.action.tokens.includes(head);
  return getUtterance(context, sentence).acts.some(isSamePromise);
}

/**
 * A search for the NounPhrase that an act is about.
 * @typedef {object} Search
 * @property {import('../todo.js').Todo} todo
 * @property {import('../../acts/act.js').Act} act
 * @property {import('./gap.js').Gap | null} gap What the phrase is to fill. Without one, it is the act's subject.
 * @property {((phrase: object) => boolean) | null} isAllowed Tests a subject.
 * @property {number} minScore The log-odds that the phrase must reach.
 * @property {boolean} isLocal The phrase must not be in an earlier message.
 * @property {{ phrase: object, position: string, distance: number, rank: number }[]} options
 */

function isCandidate(context, { act, gap, isAllowed }, phrase) {
  if (!isLikelyNoun(context.chat, phrase, act.turn.message) || isPartOfAct(context.chat, act, phrase)) return false;
  if (!gap) return isAllowed(phrase);
  return canFillGap(gap, phrase) && !(gap.end === gap.start && isPromisedByOther(context, act, phrase));
}

/** Adds the candidates in `sentence` that end by `endOffset` to the options of `search`. */
function addOptions(context, search, sentence, position, distance, endOffset = sentence.endOffset) {
  if (sentence.terms.length === 0 || sentence.tokens.find(hasTerm).endOffset > endOffset) return;
  const phrases = listNounPhrases(context, sentence);
  for (let rank = 0; rank < phrases.length && phrases[rank].head.endOffset <= endOffset; rank++) {
    const phrase = phrases[rank];
    // A report names its task first, and then goes on to other things.
    const isUnrelated = position === 'laterSource' && rank > 0 && phrase.kind === null;
    if (!isUnrelated && isCandidate(context, search, phrase)) search.options.push({ phrase, position, distance, rank });
  }
}

const mayStandForPerson = (gap) => gap !== null && (requiresPerson(gap) || gap.objectClass === 'counterpart');

const isAdjacentTaskNoun = ({ phrase, position, distance }) =>
  phrase.kind !== null && distance === 0 && position !== 'earlierMessage';

/**
 * Tells whether `sentence`, of an earlier message, can change the result of a Search: it has a further mention of an
 * option, or a noun that can win.
 */
function isRelevant({ act, gap, minScore, options }, sentence) {
  if (minScore <= MAX_DISTANT_SCORE && (options.length === 0 || mayStandForPerson(gap))) return true;
  for (const { phrase } of options) if (sentence.terms.includes(phrase.head.term)) return true;
  const isOtherTaskNoun = (token) => getTaskNounKind(token) !== null && !act.action.terms.includes(token.term);
  return !options.some(isAdjacentTaskNoun) && sentence.tokens.some(isOtherTaskNoun);
}

function addLaterOptions(context, search) {
  const { sources } = search.todo;
  for (let index = 0; index < sources.length && index < MAX_SOURCE_COUNT; index++) {
    const source = sources[index];
    if (source.message.index > search.act.turn.message.index && !isDigression(context, source))
      addOptions(context, search, source, 'laterSource', 0);
  }
}

/** Adds the candidates before the act of `search`, and those in later sources of its to-do. */
export function collectOptions(context, search) {
  const { clause, verbToken, tokens } = search.act.action;
  const { sentence, message } = clause;
  const maxDistance = search.minScore > MAX_DISTANT_SCORE ? NEAR_SENTENCE_COUNT : FAR_SENTENCE_COUNT;
  addOptions(context, search, sentence, 'sameSentence', 0, (verbToken ?? getTokenAt(tokens, 0) ?? clause).startOffset);
  let distance = 0;
  for (; distance < sentence.index && distance < maxDistance; distance++)
    addOptions(context, search, message.sentences[sentence.index - distance - 1], 'sameMessage', distance);
  addLaterOptions(context, search);
  if (search.isLocal || distance === maxDistance) return;
  const preceding = listPrecedingSentences(context, sentence, maxDistance);
  for (; distance < preceding.length; distance++) {
    if (isRelevant(search, preceding[distance]))
      addOptions(context, search, preceding[distance], 'earlierMessage', distance);
  }
}
