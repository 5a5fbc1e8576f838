import { MODALS, QUANTIFIERS } from '../../acts/cues.js';
import { getUtterance } from '../../acts/index.js';
import { getImpliedLemma } from '../../acts/task-nouns.js';
import { findBest } from '../../text/collections.js';
import { hasPhrase, matchPhraseAt, matchPhraseBefore } from '../../text/phrases.js';
import { listPrecedingSentences } from '../context.js';
import { getAntecedentFeatures } from '../features/antecedent-features.js';
import { FAMILY_NAMES } from '../title-cues.js';
import { removeNoise } from '../titles/words.js';
import { isLikely } from '../todo.js';
import { canFillGap, isLikelyNoun } from './constraints.js';
import { findGap } from './gap.js';
import { listNounPhrases } from './noun-phrases.js';

const MAX_SOURCE_COUNT = 6;
/** A phrase beyond the nearest sentences hardly ever scores higher than this, so a stricter search skips them. */
const MAX_DISTANT_SCORE = -0.4;
const NEAR_SENTENCE_COUNT = 4;
const MAX_RELATIVE_DISTANCE = 100;

function isDigression({ turns }, { message, tokens, index }) {
  const { markers, utterances } = turns[message.index];
  if (utterances[index].acts.some((act) => act.type === 'request' && isLikely(act) && !act.action.isAnaphoric))
    return true;
  const isNegated = tokens[0].normalized === 'no' || matchPhraseAt(tokens, 0, MODALS)?.label === 'negation';
  // A refusal or an excuse is about its writer's circumstances, and not about the task.
  return isNegated || markers.refusal || markers.excuse;
}

/** Returns the NounPhrases around `act` for which `isCandidate` holds, each with its position. */
function listOptions(context, { todo, act: { action } }, isCandidate, maxDistance) {
  const { clause, verbToken, tokens } = action;
  const { sentence, message } = clause;
  const options = [];
  const addOptions = (source, position, distance, endOffset = Infinity) =>
    listNounPhrases(context, source).forEach((phrase, rank) => {
      // A report names its task first, and then goes on to other things.
      const isUnrelated = position === 'laterSource' && rank > 0 && phrase.kind === null;
      if (phrase.head.endOffset <= endOffset && !isUnrelated && isCandidate(phrase))
        options.push({ phrase, position, distance, rank });
    });
  addOptions(sentence, 'sameSentence', 0, (verbToken ?? tokens[0] ?? clause).startOffset);
  listPrecedingSentences(context, sentence)
    .slice(0, maxDistance)
    .forEach((earlier, distance) =>
      addOptions(earlier, earlier.message === message ? 'sameMessage' : 'earlierMessage', distance),
    );
  for (const source of todo.sources.slice(0, MAX_SOURCE_COUNT)) {
    if (source.message.index > message.index && !isDigression(context, source)) addOptions(source, 'laterSource', 0);
  }
  return options;
}

/** Tells whether `phrase` repeats a word of `act`, or names whoever is to act. */
function isPartOfAct({ members }, { action, addressee, utterance, subject }, phrase) {
  const { tokens, head, referent, sentence } = phrase;
  if (tokens.some((token) => action.terms.includes(token.term))) return true;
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

/** A thing is named in full once ("photo books"), and by its head after that ("books"). */
function findFullestMention(phrase, options) {
  const isFuller = ({ phrase: other, position }) =>
    position !== 'laterSource' &&
    other.head.term === phrase.head.term &&
    other.tokens.length > 1 &&
    !other.followsPreposition;
  return (phrase.tokens.length === 1 && options.find(isFuller)?.phrase) || phrase;
}

function chooseNounPhrase(context, { todo, act, gap }, isAllowed, minScore) {
  const { chat, model } = context;
  const isCandidate = (phrase) =>
    isAllowed(phrase) && isLikelyNoun(chat, phrase, act.turn.message) && !isPartOfAct(chat, act, phrase);
  const options = listOptions(
    context,
    { todo, act },
    isCandidate,
    minScore > MAX_DISTANT_SCORE ? NEAR_SENTENCE_COUNT : Infinity,
  );
  const search = { todo, act, gap, options };
  const best = model.choose(
    'antecedent',
    todo,
    options,
    (option) => getAntecedentFeatures(context, search, option),
    minScore,
  );
  return best && findFullestMention(best.phrase, options);
}

/** Returns the NounPhrase that `gap` in the words of `act` stands for, if one reaches the log-odds `minScore`, or null. */
export function findGapFiller(context, { todo, act, gap }, minScore) {
  const isAllowed = (phrase) =>
    canFillGap(gap, phrase) && !(gap.end === gap.start && isPromisedByOther(context, act, phrase));
  return chooseNounPhrase(context, { todo, act, gap }, isAllowed, minScore);
}

/** Returns the NounPhrase that `act` is about, if one that `isAllowed` reaches the log-odds `minScore`, or null. */
export function findSubjectPhrase(context, { todo, act }, isAllowed, minScore) {
  return chooseNounPhrase(context, { todo, act, gap: null }, isAllowed, minScore);
}

/** Returns the NounPhrase that the pronoun or the missing object of `act` more likely stands for than not, or null. */
export function findAntecedent(context, todo, act) {
  const gap = findGap(act.action, removeNoise(act.action.tokens));
  return gap
    ? findGapFiller(context, { todo, act, gap }, 0)
    : findSubjectPhrase(context, { todo, act }, (phrase) => !phrase.isPlace, 0);
}

/** Returns the "Dad" or "סבתא" nearest to `message` that can fill `gap`, or null. A family rarely repeats it. */
export function findDiscussedRelative(context, { index }, gap) {
  const isDiscussed = (phrase) =>
    matchPhraseAt(phrase.tokens, 0, FAMILY_NAMES) &&
    phrase.tokens.length === 1 &&
    !phrase.hasDeterminer &&
    context.chat.termIndex.countMessages(phrase.head.term) > 1 &&
    canFillGap(gap, phrase);
  const mentions = context.turns
    .slice(Math.max(index - MAX_RELATIVE_DISTANCE, 0), index + MAX_RELATIVE_DISTANCE)
    .filter(({ message }) => hasPhrase(message.tokens, FAMILY_NAMES))
    .flatMap(({ utterances }) => utterances.flatMap(({ sentence }) => listNounPhrases(context, sentence)))
    .filter(isDiscussed);
  return findBest(mentions, ({ sentence }) => -Math.abs(sentence.message.index - index), -Infinity);
}
