// English announces a disruption with a clause, where a calendar has a noun phrase.
import { AUXILIARIES, formatOutage, OUTAGE_WORDS, UTILITIES, WORK_NOUNS } from '../../languages/en/event-names.js';
import { compilePhrases, findPhrase } from '../../text/phrases.js';
import { sliceText } from '../../text/spans.js';

const REGULAR_PLURAL_ENDING = /(?<![asu]|[hisx]e)s$/;
const UTILITY_PHRASES = compilePhrases(UTILITIES);
const NOUNS_BY_PARTICIPLE = new Map(Object.entries(WORK_NOUNS));

const isAuxiliary = ({ normalized }) => AUXILIARIES.includes(normalized) || normalized === 'getting';

/** "The water will be off to the entire building" gives "water shut-off". */
function formatOutageName({ clause: { tokens, message }, end }) {
  const utility =
    OUTAGE_WORDS.includes(tokens[end - 1].normalized) && findPhrase(tokens.slice(0, end), UTILITY_PHRASES);
  if (!utility) return null;
  // In "the water fountain will be off", the utility is only a modifier.
  const { term, verbs, normalized } = tokens[utility.end];
  if (term && verbs.length === 0 && normalized !== 'supply') return null;
  return formatOutage(sliceText(message, tokens.slice(utility.start, utility.end)).toLowerCase());
}

/** "Windows are being cleaned" gives "Window cleaning". */
function formatWorkName(nameTokens, { clause: { tokens, message }, end }) {
  const participle = tokens[end - 1];
  const noun = NOUNS_BY_PARTICIPLE.get(participle.normalized);
  const subjectLength = nameTokens.findIndex(isAuxiliary);
  if (!noun || subjectLength < 1) return null;
  const subject = sliceText(message, nameTokens.slice(0, subjectLength)).replace(REGULAR_PLURAL_ENDING, '');
  const modifiers = nameTokens
    .slice(subjectLength, nameTokens.indexOf(participle))
    .filter((token) => !isAuxiliary(token));
  return [subject, ...modifiers.map(({ text }) => text), noun].join(' ');
}

/** Returns a noun phrase for the `nameTokens` around the predicate `keyword`, or null if it has none. */
export function formatDisruption(nameTokens, keyword) {
  return keyword.category === 'disruption' ? (formatOutageName(keyword) ?? formatWorkName(nameTokens, keyword)) : null;
}
