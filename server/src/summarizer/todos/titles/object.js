import { isConjunctionAt } from '../../acts/enumeration.js';
import { matchPhraseBefore } from '../../text/phrases.js';
import { requiresPerson } from '../antecedents/constraints.js';
import { expandNounPhrase } from '../antecedents/expansion.js';
import { listPrecedingTurns } from '../context.js';
import { PREPOSITIONS } from '../title-cues.js';
import { joinTokens } from './join-tokens.js';
import { TITLE_RULES } from './language-rules.js';

const LOWER_CASE_LETTER = /[a-z]/;

/** Returns the tenses of a verb that is coordinated with `verbToken`. An unlisted Hebrew verb is in the future. */
function listTenses(verbToken) {
  if (!verbToken) return [];
  return verbToken.verbs.length > 0 ? verbToken.verbs.map(({ tense }) => tense) : ['future'];
}

/** Returns the member whom the "you" of a commitment means. */
function findListener(context, todo, { utterance, turn: { message } }) {
  const isByOther = (other) => other.message.sender !== message.sender;
  return utterance.addressee?.sender ?? [todo, ...listPrecedingTurns(context, message)].find(isByOther)?.message.sender;
}

/** Returns the words that fill the gap of a Draft, with the article and the preposition that `verb` needs. */
function formatFiller(context, { act, tokens, gap, filler }, verb) {
  const { language, sentence } = act.action.clause;
  const isPronoun = gap.end > gap.start;
  const mayBeSeveral = isPronoun ? gap.pronounClass === 'plural' : filler.isPlural && filler.sentence === sentence;
  const isBare = filler.kind === null && !filler.hasDeterminer && filler.referent === 'thing';
  return TITLE_RULES[language].formatAntecedent(expandNounPhrase(context, filler, mayBeSeveral), {
    pronoun: isPronoun ? tokens[gap.start].normalized : null,
    previousWord: tokens[gap.start - 1]?.normalized,
    verb: gap.verb.lemma ?? verb,
    followsPreposition: matchPhraseBefore(tokens, gap.start, PREPOSITIONS) !== null,
    isName: filler.referent === 'name' || (isBare && (requiresPerson(gap) || gap.objectClass === 'counterpart')),
    isBare,
    isListed: filler.kind !== null,
    isSentenceStart: filler.start === 0,
  });
}

/** Returns the text that follows `verb` in the title of `draft`. */
export function formatObject(context, todo, draft, verb) {
  const { act, tokens, gap, filler } = draft;
  const { members } = context.chat;
  const { clause, verbToken, category } = act.action;
  const rules = TITLE_RULES[clause.language];
  const isUpperCase = clause.language === 'en' && !LOWER_CASE_LETTER.test(clause.text);
  const isCommitment = act.type === 'commitment';
  const keepsOpening =
    (category === 'statement' && !verb) ||
    act.form === 'neededHelper' ||
    (filler && gap.start === 0) ||
    (verbToken?.endOffset <= tokens[0]?.startOffset && !(isConjunctionAt(tokens, 0) && tokens[0].verbs.length === 0));
  const wording = {
    verb,
    isCommitment,
    isForEveryone: act.isForEveryone,
    writerName: members.getFirstName(clause.message.sender),
    listenerName: isCommitment ? members.getFirstName(findListener(context, todo, act)) : null,
    verbTenses: listTenses(verbToken),
  };
  const formatWords = (start, end) => {
    const text = joinTokens(tokens.slice(start, end), (_, offset) =>
      start + offset === 0 && !keepsOpening
        ? rules.rewriteFirstWord(tokens, wording)
        : rules.rewriteWord(tokens, start + offset, wording),
    );
    return isUpperCase ? text.toLowerCase() : text;
  };
  if (!filler) return formatWords(0);
  return [formatWords(0, gap.start), formatFiller(context, draft, verb), formatWords(gap.end)].join(' ');
}
