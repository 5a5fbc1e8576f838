// Selects the sentences that tell a reader what a decision is about.
import { hasPersonalPronoun } from '../questions/persons.js';
import { flatMapArray } from '../text/collections.js';
import { findPhrases, hasPhrase } from '../text/phrases.js';
import { isSameLine } from '../text/spans.js';
import { GREETINGS } from '../threads/cues.js';
import { sharesKeyword } from '../threads/keywords.js';
import { isInformative } from '../threads/wording.js';
import { isAside } from './content.js';
import { DECISION_CUES, OBJECT_PRONOUNS } from './cues.js';
import { asksForOption, asksWhatToDo } from './discussion.js';
import { isReadable } from './statements.js';

const MIN_LEAD_UP_TOKEN_COUNT = 5;
const MAX_REJECTION_TOKEN_COUNT = 3;
const MAX_QUESTION_DISTANCE = 4;

const raisesChoice = (sentence) =>
  sentence.isQuestion || asksForOption(sentence) || hasPhrase(sentence.tokens, DECISION_CUES);
const statesOtherDecision = ({ tokens }) =>
  findPhrases(tokens, DECISION_CUES).some(({ label }) => label !== 'consultation');
const listSentences = (posts) => flatMapArray(posts, ({ message }) => (isReadable(message) ? message.sentences : []));

/** Returns the first sentence of the thread that says something about the chosen option. */
export function findFirstMention({ keywords, discussion: { post, preceding } }, getKeyword) {
  const options = keywords.filter(({ kind }) => kind !== 'verb');
  const namesOption = (sentence) =>
    sentence.tokens.some((token) => options.includes(getKeyword(token))) &&
    (sentence.isQuestion || isInformative(sentence));
  for (const earlier of preceding) {
    if (earlier.thread !== post.thread || !sharesKeyword(options, earlier.keywords)) continue;
    const mention = isReadable(earlier.message) && earlier.message.sentences.find(namesOption);
    if (mention) return mention;
  }
  return null;
}

/** Tells whether `mention` is worth quoting. A sentence that only shares a word is often on another subject. */
function explainsDecision(mention, { isBareOption, isVague, discussion }) {
  if (isBareOption || raisesChoice(mention)) return true;
  const passageIndex = discussion.post.passage.findIndex(({ message }) => message === mention.message);
  return passageIndex === 0 || (passageIndex > 0 && isVague);
}

/** Returns the sentences that precede `sentence` in its line and are more than a remark. */
function listLeadUps(sentence) {
  const isLeadUp = (earlier) =>
    isSameLine(earlier, sentence) &&
    earlier.tokens.length >= MIN_LEAD_UP_TOKEN_COUNT &&
    !hasPhrase(earlier.tokens, GREETINGS);
  return sentence.message.sentences.slice(0, sentence.index).filter(isLeadUp);
}

/** Returns the latest question of the passage that asks what to do, or that is about the "he" of `statement`. */
function findRecentQuestion(statement, { post, preceding }) {
  const hasPronoun = hasPersonalPronoun(statement.content);
  const isRelated = (earlier) =>
    earlier.hasQuestion &&
    earlier.passage === post.passage &&
    (asksWhatToDo(earlier) || (hasPronoun && hasPersonalPronoun(earlier.message.tokens)));
  const posts = preceding.slice(-MAX_QUESTION_DISTANCE).filter(isRelated);
  return listSentences(posts).findLast(({ isQuestion, terms }) => isQuestion && terms.length > 0);
}

/** Returns the opening of the passage if `statement` has an "it" that stands for what the passage is about. */
function findAntecedent({ content }, { post, preceding }) {
  const [opener] = post.passage;
  const isDependent = hasPhrase(content, OBJECT_PRONOUNS) && preceding.includes(opener);
  return isDependent ? listSentences([opener]).find(isInformative) : undefined;
}

/**
 * Returns the sentences to quote before the statement of `decision`.
 * @param {import('./merge.js').Decision} decision
 * @param {object | null} mention See `findFirstMention`.
 */
export function listContext(decision, mention) {
  const { statement, subject, discussion } = decision;
  const origins = [subject?.sentence, mention && explainsDecision(mention, decision) && mention].filter(Boolean);
  if (origins.length > 0) return [...listLeadUps(origins[0]).slice(0, 1), ...origins];
  // The other lines of a meeting's minutes are other matters.
  if (statement.cues.minutes) return [];
  const reason = listLeadUps(statement.sentence).find(
    (sentence) => !statesOtherDecision(sentence) && !isAside(sentence.tokens),
  );
  return [reason ?? findRecentQuestion(statement, discussion) ?? findAntecedent(statement, discussion)].filter(Boolean);
}

/** Returns the sentence after a `statement` that only turns an option down, since that one tells what replaces it. */
export function listAlternatives({ sentence, content, cues }) {
  const next = sentence.message.sentences[sentence.index + 1];
  const isBareRejection = cues.rejection && content.length <= MAX_REJECTION_TOKEN_COUNT;
  return isBareRejection && next && isInformative(next) && !isAside(next.tokens) ? [next] : [];
}
