import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { findVerbReadings } from '../text/verbs.js';
import { CLAUSE_WORDS, SUBJECT_MARKERS } from '../threads/cues.js';
import { isPoll } from '../threads/posts.js';
import { classifyWord, isListedNoun } from '../threads/word-classes.js';
import { removePreamble } from '../threads/wording.js';
import { isListEntry } from './excerpts.js';

const MAX_WORD_COUNT = 7;
const THIRD_PERSON_ENDING = /(?<=o|sh|ch)es$|s$/;

const isHebrewVerb = (token) => token.language === 'he' && token.verbs.length > 0 && !classifyWord(token).wordClass;

/** The verb table has no third person, so "goes" is found by its base form. */
function isEnglishVerb(token, index) {
  const base = token.normalized.replace(THIRD_PERSON_ENDING, '');
  return index > 0 && base !== token.normalized && !classifyWord(token).wordClass && findVerbReadings(base).length > 0;
}

/** Tells whether `tokens`, a name or heading that no rule here has built, are a short noun phrase. */
export function isNounPhrase(tokens, maxWordCount = MAX_WORD_COUNT) {
  if (tokens.length === 0 || tokens.length > maxWordCount) return false;
  return !hasPhrase(tokens, CLAUSE_WORDS) && !isHebrewVerb(tokens[0]) && !tokens.some(isEnglishVerb);
}

const listClauses = (sentences) => sentences.flatMap(({ clauses }) => clauses.map(removePreamble));
const isNominal = ({ kind, verbs, date }) => kind === 'word' && verbs.length === 0 && !date;

/** "This week" is out of date by the time that a title is read. */
const removeFinalDate = (tokens) =>
  tokens.slice(0, tokens.findLastIndex(({ date, isStopWord }) => (date ? date.kind === 'holiday' : !isStopWord)) + 1);

/** Returns the tokens of a poll's question, of the clauses above a list, or of what follows "Regarding". */
function listHeadings({ message, sentences }) {
  if (message.kind === 'poll') return sentences.slice(1, 2).map(({ clauses }) => clauses[0].tokens);
  const listStart = sentences.findIndex(isListEntry);
  if (listStart > 0)
    return listClauses(sentences.slice(0, listStart))
      .filter((tokens) => tokens.every(isNominal))
      .reverse();
  return listClauses(sentences).map((tokens) =>
    tokens.slice(matchPhraseAt(tokens, 0, SUBJECT_MARKERS)?.end ?? tokens.length),
  );
}

/** Returns the tokens of the subject that the opening post of `thread`, or a poll among `posts`, states outright. */
export function findHeading(thread, posts) {
  return [thread.posts[0], ...posts.filter(isPoll)]
    .flatMap(listHeadings)
    .map(removeFinalDate)
    .find((tokens) => tokens.length > 1 && isNounPhrase(tokens) && tokens.some(isListedNoun));
}
