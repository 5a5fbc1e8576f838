import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { tokenizeWithoutTerms } from '../text/tokens.js';
import { GREETINGS, SUBJECT_MARKERS } from '../threads/cues.js';
import { isNoun } from '../threads/keywords.js';
import { isRepeated } from '../threads/thread.js';
import { capitalize, formatTokens, removePreamble } from '../threads/wording.js';
import { splitPrefix } from '../threads/noun-phrases.js';
import { rankTitleCandidates } from './title-candidates.js';

const MIN_TITLE_SCORE = -2;
const MIN_CONFIDENT_SCORE = 0;
const MIN_SINGLE_WORD_SCORE = 1;
const MAX_SECOND_NOUN_DEFICIT = 0.8;
const MIN_HEADLINE_WORD_COUNT = 3;
const MAX_HEADLINE_LENGTH = 56;
const MAX_NAME_WORD_COUNT = 6;
const MAX_HEADLINE_POSITION = 3;

/** Returns each sentence or clause at the start of `thread` that is short enough for a title. */
function listHeadlines(thread, { listKeywords }) {
  return thread.posts
    .filter(({ message }) => message.kind === 'text')
    .slice(0, MAX_HEADLINE_POSITION)
    .flatMap(({ message }) => message.sentences)
    .filter(({ tokens }) => !hasPhrase(tokens, GREETINGS))
    .flatMap((sentence) => [sentence, ...sentence.clauses])
    .map((span) => ({ tokens: removePreamble(span), isQuestion: span.isQuestion }))
    .filter(({ tokens }) => tokens.filter(({ kind }) => kind === 'word').length >= MIN_HEADLINE_WORD_COUNT)
    .map(({ tokens, isQuestion }) => ({
      text: capitalize(formatTokens(tokens)) + (isQuestion ? '?' : ''),
      keywords: listKeywords(tokens),
    }))
    .filter(({ text }) => text.length <= MAX_HEADLINE_LENGTH);
}

/** Returns the subject that the opening post states outright, as in "Regarding the teacher's gift", or null. */
function findStatedSubject({ posts: [{ message }] }, { listKeywords }) {
  for (const tokens of message.clauses.map(removePreamble)) {
    const subject = tokens.slice(matchPhraseAt(tokens, 0, SUBJECT_MARKERS)?.end ?? tokens.length);
    const keywords = listKeywords(subject);
    if (keywords.length > 0 && subject.length <= MAX_NAME_WORD_COUNT)
      return { text: capitalize(formatTokens(subject)), keywords };
  }
  return null;
}

/** Returns the short event name or poll subject that holds the words of a title: "Gift for Ms Rivera" for "gift". */
function findFullName({ thread, tokens, text: phrase }, candidates) {
  if (tokens.length === 0) return undefined;
  const words = tokens.length === 1 ? tokens[0].term : phrase.toLowerCase();
  const eventNames = candidates.filter(({ keyword }) => keyword.kind === 'event').map(({ text }) => text);
  const pollSubjects = thread.posts
    .flatMap(({ message }) => (message.kind === 'poll' ? message.sentences.slice(1, 2) : []))
    .filter((sentence) => !sentence.isQuestion);
  return [...eventNames, ...pollSubjects.map((sentence) => formatTokens(sentence.tokens))].find(
    (name) => name.toLowerCase().includes(words) && name.split(' ').length <= MAX_NAME_WORD_COUNT,
  );
}

/** Widens a one-word title with the next best noun, if the thread repeats that too: "Flights and passports". */
function addSecondNoun(best, second) {
  const [token] = best.tokens;
  if (best.tokens.length !== 1 || second?.tokens[0]?.language !== token.language) return best.text;
  if (second.tokens.some((other) => other.term === token.term)) return second.text;
  const isComparable =
    second.keyword.kind === 'subjectNoun' &&
    isRepeated(second.thread, second.keyword) &&
    best.score - second.score <= MAX_SECOND_NOUN_DEFICIT;
  if (!isComparable) return best.text;
  if (token.language === 'en') return `${best.text} and ${second.text}`;
  return `${splitPrefix(token).base} ו${second.tokens.length === 1 ? splitPrefix(second.tokens[0]).base : second.text}`;
}

/** A word that no table knows needs more evidence, since it may not be a noun at all. */
function canStandAlone({ thread, keyword, score }) {
  return (
    keyword.kind === 'event' ||
    keyword.kind === 'subjectNoun' ||
    (score >= MIN_CONFIDENT_SCORE && isRepeated(thread, keyword))
  );
}

/** Returns the keywords of a candidate's words. An event's name is plain text, so they come from its sources. */
function listTitleKeywords({ thread, keyword, tokens, text }, { listKeywords }) {
  if (keyword.kind !== 'event') return listKeywords(tokens);
  const nameForms = tokenizeWithoutTerms(text).flatMap((token) => token.forms);
  const nameTokens = thread.posts
    .flatMap((post) => (post.keywords.includes(keyword) ? post.message.tokens : []))
    .filter((token) => token.forms.some((form) => nameForms.includes(form)));
  return [keyword, ...listKeywords(nameTokens)];
}

/**
 * Names the subject of `thread` with a noun phrase, or with an opening line if no noun says enough.
 * @returns {{ text: string, keywords: import('../threads/keywords.js').Keyword[] } | null} Null if it has no subject.
 */
export function findThreadTitle(thread, conversation) {
  const candidates = rankTitleCandidates(thread, conversation);
  const [best, second] = candidates;
  if (!best) return null;
  const text = capitalize(findFullName(best, candidates) ?? addSecondNoun(best, second));
  const phrase = { text, keywords: listTitleKeywords(best, conversation) };
  const isPlausible = best.score >= MIN_TITLE_SCORE;
  const isSubject = isPlausible && canStandAlone(best);
  if (isSubject && text.includes(' ')) return phrase;
  const statedSubject = findStatedSubject(thread, conversation);
  if (statedSubject) return statedSubject;
  if (isSubject && best.score >= MIN_SINGLE_WORD_SCORE) return phrase;

  const headlines = listHeadlines(thread, conversation);
  const findHeadline = (candidate) => headlines.find(({ keywords }) => keywords.includes(candidate?.keyword));
  const isRepeatedNoun = isPlausible && isNoun(best.keyword) && isRepeated(thread, best.keyword);
  if (isSubject || isRepeatedNoun) return findHeadline(best) ?? phrase;
  const isInformative = ({ keywords }) => keywords.length > 1 && keywords.some(isNoun);
  return findHeadline(best) ?? findHeadline(second) ?? headlines.find(isInformative) ?? null;
}
