import { flatMapArray } from '../../text/collections.js';
import { hasPhrase, matchPhraseAt } from '../../text/phrases.js';
import { addAntecedentFeatures } from '../features/antecedent-features.js';
import { FAMILY_NAMES } from '../title-cues.js';
import { canFillGap } from './constraints.js';
import { findGap } from './gap.js';
import { listNounPhrases } from './noun-phrases.js';
import { collectOptions } from './options.js';

const MAX_RELATIVE_DISTANCE = 100;

/** A thing is named in full once ("photo books"), and by its head after that ("books"). */
function findFullestMention(phrase, options) {
  const isFuller = ({ phrase: other, position }) =>
    position !== 'laterSource' &&
    other.head.term === phrase.head.term &&
    other.tokens.length > 1 &&
    !other.followsPreposition;
  return (phrase.tokens.length === 1 && options.find(isFuller)?.phrase) || phrase;
}

function chooseNounPhrase(context, search) {
  const { todo, minScore, options } = search;
  collectOptions(context, search);
  const addFeatures = (sum, option) => addAntecedentFeatures(sum, context, search, option);
  const best = context.model.choose('antecedent', todo, options, addFeatures, minScore);
  return best && findFullestMention(best.phrase, options);
}

/** Returns the NounPhrase that `gap` in the words of `act` stands for, if one reaches the log-odds `minScore`, or null. */
export function findGapFiller(context, { todo, act, gap }, minScore) {
  return chooseNounPhrase(context, { todo, act, gap, isAllowed: null, minScore, isLocal: false, options: [] });
}

/** Returns the NounPhrase that `act` is about, if one that `isAllowed` reaches the log-odds `minScore`, or null. */
export function findSubjectPhrase(context, { todo, act, isLocal = false }, isAllowed, minScore) {
  return chooseNounPhrase(context, { todo, act, gap: null, isAllowed, minScore, isLocal, options: [] });
}

/** Returns the NounPhrase that the pronoun or the missing object of `act` more likely stands for than not, or null. */
export function findAntecedent(context, todo, act) {
  const gap = findGap(act.action, act.action.tokens);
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
  const findMention = (messageIndex) => {
    if (messageIndex < 0 || messageIndex >= context.turns.length) return undefined;
    const { message, utterances } = context.turns[messageIndex];
    if (!hasPhrase(message.tokens, FAMILY_NAMES)) return undefined;
    return flatMapArray(utterances, ({ sentence }) => listNounPhrases(context, sentence)).find(isDiscussed);
  };
  for (let distance = 0; distance < MAX_RELATIVE_DISTANCE; distance++) {
    const mention = findMention(index - distance) ?? findMention(index + distance);
    if (mention) return mention;
  }
  return null;
}
