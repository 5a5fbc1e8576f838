import {
  COMPOUND_HEADS,
  COMPOUND_OPENINGS,
  formatOwnedName,
  HEADLINE_OMISSIONS,
  NON_EVENT_MARKERS,
  TITLE_NOUNS,
} from '../../languages/en/event-names.js';
import { getLast } from '../../text/collections.js';
import { compilePhrases, matchPhraseAt, matchPhraseBefore } from '../../text/phrases.js';
import { sliceText } from '../../text/spans.js';
import { getWordAt } from '../../text/tokens.js';
import { createWordIdSet } from '../../text/word-ids.js';
import { extendLeft, extendRight, isCapitalized, POSSESSIVE_ENDING } from '../words.js';
import { formatDisruption } from './disruption.js';
import { isNameWord, MAX_MODIFIER_COUNT, skipComplement } from './name-words.js';

const VERB_OR_ADVERB_ENDING = /(?:s|ed|ing|ly|st)$/;
const COMPOUND_OPENING_PHRASES = compilePhrases(COMPOUND_OPENINGS);
const TITLE_NOUN_PHRASES = compilePhrases(TITLE_NOUNS);
const COMPOUND_HEAD_WORDS = createWordIdSet(COMPOUND_HEADS);
const VERB_MARKERS = createWordIdSet([...NON_EVENT_MARKERS, 'to', 'we', 'lets', 'should', 'anyone', 'someone']);
const HEADLINE_WORDS = new Map([['wont', 'not']]);
/** The "vs" of a game whose opponent is not named. */
const DANGLING_CONNECTOR = / vs(?=$| (?:at|in|on|away|home)\b)/;

/** Also accepts the "7" of "7th", the "1" of "KS1", and the "up" of "check-up" and "Step Up". */
function isModifier(token, previous) {
  if (isNameWord(token)) return true;
  const { date, kind, separator } = token;
  if (date) return false;
  if (kind === 'number' || separator === '-' || separator === '' || previous?.separator === '-')
    return kind !== 'emoji';
  return isCapitalized(token) && previous !== null && isCapitalized(previous) && isNameWord(previous);
}

/** Accepts the "party" of "birthday party", and any other word that does not look like a verb or an adverb. */
function isCompoundHead(token, previous) {
  if (COMPOUND_HEAD_WORDS[token.wordId]) return !token.date;
  const isNoun = token.verbs.length === 0 && isNameWord(token) && !VERB_OR_ADVERB_ENDING.test(token.normalized);
  return (previous.separator === '-' ? !token.date : isNoun) && !POSSESSIVE_ENDING.test(previous.text);
}

/** Matches the "sort" of "I'll sort dinner". */
function isVerbAt(tokens, index) {
  return index > 0 && tokens[index].verbs.length > 0 && VERB_MARKERS[tokens[index - 1].wordId] === 1;
}

/** Returns the tokens of the noun phrase around a Keyword: "Ollie's 7th birthday party". */
export function readName({ clause: { tokens }, start, end }) {
  const headEnd = extendRight(tokens, end, MAX_MODIFIER_COUNT, isCompoundHead);
  const phraseStart = extendLeft(tokens, start, MAX_MODIFIER_COUNT, isModifier);
  const modifierStart = phraseStart + Number(phraseStart < start && isVerbAt(tokens, phraseStart));
  const opening = modifierStart < start ? matchPhraseBefore(tokens, modifierStart, COMPOUND_OPENING_PHRASES) : null;
  return tokens.slice(opening?.start ?? modifierStart, skipComplement(tokens, headEnd));
}

/** Joins `tokens` as a headline: "Water will be OFF" gives "Water off". */
function formatHeadline(tokens) {
  const isOmitted = ({ normalized }) => HEADLINE_OMISSIONS.includes(normalized);
  // "Nursery will close" is ungrammatical without its auxiliary.
  const isBeforeInfinitive = (token, next) => token.normalized === 'will' && next?.verbs.length > 0 && !isOmitted(next);
  return tokens
    .filter((token, index) => !isOmitted(token) || isBeforeInfinitive(token, tokens[index + 1]))
    .map(({ text, normalized, isStopWord, separator }, index, words) => {
      const word = HEADLINE_WORDS.get(normalized) ?? (isStopWord ? text.toLowerCase() : text);
      return index < words.length - 1 ? word + separator : word;
    })
    .join('');
}

/** Replaces the verb that opens `tokens` by its noun: "fly to Rome" gives "Flight to Rome". Returns null if none does. */
function formatWithTitleNoun(tokens, { clause, start }) {
  const match = tokens[0] === clause.tokens[start] && matchPhraseAt(tokens, 0, TITLE_NOUN_PHRASES);
  if (!match) return null;
  const rest = sliceText(clause.message, tokens.slice(match.end));
  return `${match.label} ${rest}`.trim().replace(DANGLING_CONNECTOR, '');
}

/** Returns the text of `tokens`, with "my flight" as "Dana's flight" and "vs Cobras" as "Game vs Cobras". */
export function formatName(tokens, keyword, members) {
  const { clause, end, category, isPredicate } = keyword;
  const text =
    formatWithTitleNoun(tokens, keyword) ??
    (isPredicate ? (formatDisruption(tokens, keyword) ?? formatHeadline(tokens)) : sliceText(clause.message, tokens));
  const previousWord = getWordAt(clause.tokens, clause.tokens.indexOf(tokens[0]) - 1);
  const isWritersOwn = previousWord === 'my' || (previousWord === 'i' && category === 'appointment');
  const owner = isWritersOwn && members.getFirstName(clause.message.sender);
  if (owner && !POSSESSIVE_ENDING.test(tokens[0].text)) return formatOwnedName(text, owner);
  const head = clause.tokens[end - 1];
  return getLast(tokens) === head && POSSESSIVE_ENDING.test(head.text) ? text.replace(POSSESSIVE_ENDING, '') : text;
}
