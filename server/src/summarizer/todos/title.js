import { DANGLING_WORDS, DATE_PREPOSITIONS, PRONOUNS, TITLE_NOISE } from '../acts/cues.js';
import * as en from '../languages/en/todo-words.js';
import * as he from '../languages/he/todo-words.js';
import { findPhrases, matchPhraseAt, matchPhraseBefore } from '../text/phrases.js';
import { getWordingFeatures } from './features/todo-features.js';
import { getMainAct } from './todo-store.js';
import { findAntecedent } from './antecedent.js';

const MAX_TITLE_LENGTH = 72;
const DEFAULT_VERBS = { en: en.DEFAULT_VERBS, he: he.DEFAULT_VERBS };

function removeDatesAndNoise(tokens) {
  const removed = new Set(findPhrases(tokens, TITLE_NOISE).flatMap(({ start, end }) => tokens.slice(start, end)));
  tokens.forEach((token, index) => {
    if (!token.date) return;
    let start = matchPhraseBefore(tokens, index, DATE_PREPOSITIONS)?.start ?? index;
    tokens.slice(start, index + 1).forEach((other) => removed.add(other));
  });
  return tokens.filter((token) => !removed.has(token) && token.kind !== 'emoji');
}

function joinTokens(tokens, maxLength) {
  const kept = [];
  let length = 0;
  for (const token of tokens) {
    length += token.text.length + token.separator.length;
    if (length > maxLength) break;
    kept.push(token);
  }
  while (kept.length > 0 && matchPhraseAt(kept, kept.length - 1, DANGLING_WORDS)) kept.pop();
  return kept
    .map(
      (token, index) =>
        token.text +
        (index === kept.length - 1
          ? ''
          : kept[index + 1].startOffset === token.endOffset + token.separator.length
            ? token.separator
            : ' '),
    )
    .join('');
}

export function buildTitle(context, todo) {
  const act =
    context.model.choose('wording', todo, todo.acts, (other) => getWordingFeatures(todo, other)) ??
    todo.acts.find((other) => other.action.isAnaphoric && other.score > 0) ??
    getMainAct(todo);
  const { action } = act;
  const { language } = action.clause;
  const verb = action.lemma ?? DEFAULT_VERBS[language][action.category] ?? '';
  let tokens = removeDatesAndNoise(action.tokens);
  if (act.form === 'listEntry' && !action.tokens.some((token) => token.term)) {
    return {
      title: `${joinTokens(
        act.heading.flatMap((sentence) => sentence.tokens),
        55,
      )} ${joinTokens(action.tokens, 20)}`,
    };
  }
  const antecedent = action.isAnaphoric && findAntecedent(context, todo, act);
  if (antecedent) tokens = [...antecedent.tokens, ...tokens.slice(matchPhraseAt(tokens, 0, PRONOUNS)?.end ?? 0)];
  const title = `${verb} ${joinTokens(tokens, MAX_TITLE_LENGTH - verb.length)}`.trim();
  return { title: title.charAt(0).toUpperCase() + title.slice(1), source: antecedent?.sentence };
}
