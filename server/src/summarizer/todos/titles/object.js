import { isConjunctionAt } from '../../acts/enumeration.js';
import { matchPhraseBefore } from '../../text/phrases.js';
import { getWordAt } from '../../text/tokens.js';
import { requiresPerson } from '../antecedents/constraints.js';
import { expandNounPhrase } from '../antecedents/expansion.js';
import { listPrecedingTurns } from '../context.js';
import { PREPOSITIONS } from '../title-cues.js';
import { joinTokens, joinWords } from './join-tokens.js';
import { getTitleRules } from './language-rules.js';

const LOWER_CASE_LETTER = /[a-z]/;

/** Returns the member whom the "you" of a commitment means. */
function findListener(context, todo, { utterance, turn: { message } }) {
  if (utterance.addressee) return utterance.addressee.sender;
  if (todo.message.sender !== message.sender) return todo.message.sender;
  return listPrecedingTurns(context, message).find((other) => other.message.sender !== message.sender)?.message.sender;
}

/** Returns the words that fill the gap of a Draft, with the article and the preposition that `verb` needs. */
function formatFiller(context, { act, tokens, gap, filler }, verb) {
  const { language, sentence } = act.action.clause;
  const isPronoun = gap.end > gap.start;
  const mayBeSeveral = isPronoun ? gap.pronounClass === 'plural' : filler.isPlural && filler.sentence === sentence;
  const isBare = filler.kind === null && !filler.hasDeterminer && filler.referent === 'thing';
  return getTitleRules(language).formatAntecedent(expandNounPhrase(context, filler, mayBeSeveral), {
    pronoun: isPronoun ? tokens[gap.start].normalized : null,
    previousWord: getWordAt(tokens, gap.start - 1),
    verb: gap.verb.lemma ?? verb,
    followsPreposition: matchPhraseBefore(tokens, gap.start, PREPOSITIONS) !== null,
    isName: filler.referent === 'name' || (isBare && (requiresPerson(gap) || gap.objectClass === 'counterpart')),
    isBare,
    isListed: filler.kind !== null,
    isSentenceStart: filler.start === 0,
  });
}

/** Tells whether the first word of a Draft can follow `verb` as it stands. */
function keepsFirstWord({ act: { form, action }, tokens, gap, filler }, verb) {
  const { verbToken, category } = action;
  if ((category === 'statement' && !verb) || form === 'neededHelper' || (filler && gap.start === 0)) return true;
  const followsVerb = verbToken !== null && tokens.length > 0 && verbToken.endOffset <= tokens[0].startOffset;
  return followsVerb && !(tokens[0].verbs.length === 0 && isConjunctionAt(tokens, 0));
}

function formatWordAt(tokens, index, wording) {
  const { rules } = wording;
  if (index === 0 && !wording.keepsFirstWord) return rules.rewriteFirstWord(tokens, wording);
  return rules.rewriteWord(tokens, index, wording);
}

function formatWords({ act, tokens }, start, end, wording) {
  const { language, text } = act.action.clause;
  const words = joinTokens(tokens, start, end, formatWordAt, wording);
  return language === 'en' && !LOWER_CASE_LETTER.test(text) ? words.toLowerCase() : words;
}

/** Returns the text that follows `verb` in the title of `draft`. */
export function formatObject(context, todo, draft, verb) {
  const { act, tokens, gap, filler } = draft;
  const { members } = context.chat;
  const { clause, verbToken } = act.action;
  const isCommitment = act.type === 'commitment';
  const wording = {
    rules: getTitleRules(clause.language),
    keepsFirstWord: keepsFirstWord(draft, verb),
    verb,
    verbToken,
    isCommitment,
    isForEveryone: act.isForEveryone,
    getWriterName: () => members.getFirstName(clause.message.sender),
    getListenerName: () => (isCommitment ? members.getFirstName(findListener(context, todo, act)) : null),
  };
  if (!filler) return formatWords(draft, 0, tokens.length, wording);
  const before = formatWords(draft, 0, gap.start, wording);
  const after = formatWords(draft, gap.end, tokens.length, wording);
  return joinWords(joinWords(before, formatFiller(context, draft, verb)), after);
}
