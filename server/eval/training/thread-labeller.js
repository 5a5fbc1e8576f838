// Derives the right answer to each decision of the thread model from the labels of a chat.
// An answer is true, false, or null where the labels do not settle it.
import { foldFinalLetter } from '../../src/summarizer/languages/he/morphology.js';
import { tokenizeWithoutTerms } from '../../src/summarizer/text/tokens.js';

const CONTEXT_MESSAGE_COUNT = 3;
const MIN_ASIDE_TOKEN_COUNT = 4;

const cites = (label, index) => label.sourceRefs.includes(index);
const mentions = (label, index) => cites(label, index) || label.relatedRefs.includes(index);
const hasKeyword = (label, text) => label.keywords.some((keyword) => text.toLowerCase().includes(keyword));
const countCited = (label, thread) => thread.posts.filter((post) => cites(label, post.message.index)).length;

/** Returns the labelled topic that holds at least half of `thread`. */
function findMainTopic(topics, thread) {
  const [topic] = topics.toSorted((left, right) => countCited(right, thread) - countCited(left, thread));
  return topic && countCited(topic, thread) >= thread.posts.length / 2 ? topic : null;
}

/** Tells whether `words` name `topic`. A keyword that its title lacks may name only a detail of it. */
function namesTopic(topic, words) {
  const titleForms = tokenizeWithoutTerms(topic.title).flatMap(({ forms }) => forms);
  const isInTitle = ({ term, word, forms, isStopWord }) =>
    !isStopWord &&
    titleForms.some((form) => forms.includes(form) || (term && foldFinalLetter(form).startsWith(word.stem)));
  if (words.some(isInTitle)) return true;
  return words.some(({ text }) => hasKeyword(topic, text)) ? null : false;
}

function isBoundary(topics, { index, tokens }) {
  const ownTopics = topics.filter((topic) => cites(topic, index));
  const citesNearby = (topic, direction) =>
    topic.sourceRefs.some((ref) => (ref - index) * direction > 0 && Math.abs(ref - index) <= CONTEXT_MESSAGE_COUNT);
  if (ownTopics.length > 0) return !ownTopics.some((topic) => citesNearby(topic, -1));
  const endsTopic = topics.some((topic) => cites(topic, index - 1) && !citesNearby(topic, 1));
  return endsTopic && tokens.length >= MIN_ASIDE_TOKEN_COUNT ? true : null;
}

function isItemSource(labels, sentence, isStated) {
  const related = labels.filter((label) => mentions(label, sentence.message.index));
  if (related.length === 0) return false;
  return related.some((label) => cites(label, sentence.message.index) && isStated(label)) ? true : null;
}

/** Returns `{ [decision]: (subject) => answer }` for the labelled `items` of one chat. */
export function createThreadLabeller(items) {
  const [topics, questions, decisions] = ['topic', 'question', 'decision'].map((type) =>
    items.filter((item) => item.type === type),
  );
  return {
    boundary: (post) => isBoundary(topics, post.message),
    link(later, earlier) {
      const [earlierTopic, laterTopic] = [earlier, later].map((thread) => findMainTopic(topics, thread));
      return earlierTopic || laterTopic ? earlierTopic === laterTopic : null;
    },
    topic(thread) {
      const topic = findMainTopic(topics, thread);
      if (!topic || countCited(topic, thread) < topic.sourceRefs.length / 2) return false;
      return topic.optional ? null : true;
    },
    title(thread, { keyword, occurrences: [occurrence] }) {
      const topic = findMainTopic(topics, thread);
      if (!topic) return null;
      return namesTopic(
        topic,
        occurrence ? [occurrence.tokens[occurrence.index]] : tokenizeWithoutTerms(keyword.item.title),
      );
    },
    question: ({ sentence }) =>
      isItemSource(questions, sentence, (label) => !label.optional && label.sourceRefs[0] === sentence.message.index),
    decision: ({ sentence }) => isItemSource(decisions, sentence, (label) => hasKeyword(label, sentence.text)),
  };
}
