import { isConjunctionAt } from '../acts/enumeration.js';
import * as en from '../languages/en/todo-title.js';
import * as he from '../languages/he/todo-title.js';
import { requiresPerson } from './antecedent-constraints.js';
import { listPrecedingTurns } from './context.js';
import { expandNounPhrase } from './noun-phrases.js';
import { joinTokens } from './title-words.js';

const LOWER_CASE_LETTER = /[a-z]/;

export const TITLE_RULES = { en, he };

/** Returns the tenses in which a further verb continues `verbToken`. An unlisted Hebrew verb is guessed from a future. */
function listTenses(verbToken) {
  if (!verbToken) return [];
  return verbToken.verbs.length > 0 ? verbToken.verbs.map(({ tense }) => tense) : ['future'];
}

/** Returns the member whom the "you" of a commitment means. */
function findListener(context, todo, { utterance, turn: { message } }) {
  const isByOther = (other) => other.message.sender !== message.sender;
  return utterance.addressee?.sender ?? [todo, ...listPrecedingTurns(context, message)].find(isByOther)?.message.sender;
}

/**
 * Returns `tokens`, the object of `act`, as the text that follows `verb`, with the NounPhrase `filler` in its `gap`.
 */
export function formatObject(context, todo, { act, tokens, gap, filler }, verb) {
  const { members } = context.chat;
  const { clause, verbToken, category } = act.action;
  const rules = TITLE_RULES[clause.language];
  const isShouted = clause.language === 'en' && !LOWER_CASE_LETTER.test(clause.text);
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
    return isShouted ? text.toLowerCase() : text;
  };
  if (!filler) return formatWords(0);

  const nouns = expandNounPhrase(
    context,
    filler,
    gap.pronounClass === 'plural' || (gap.end === gap.start && filler.sentence === clause.sentence && filler.isPlural),
  );
  const noun = rules.formatAntecedent(nouns, {
    pronoun: gap.end > gap.start ? tokens[gap.start].normalized : null,
    previousWord: tokens[gap.start - 1]?.normalized,
    verb: gap.verb.lemma ?? verb,
    isName:
      filler.referent === 'name' ||
      (filler.referent === 'thing' &&
        !filler.hasDeterminer &&
        (requiresPerson(gap) || gap.objectClass === 'counterpart')),
    isBare: filler.kind === null && !filler.hasDeterminer && filler.referent === 'thing',
    isListed: filler.kind !== null,
    isSentenceStart: filler.start === 0,
  });
  return [formatWords(0, gap.start), noun, formatWords(gap.end)].join(' ');
}
