import { findPhrases, matchPhraseAt } from '../text/phrases.js';
import { FILLERS, MARKERS, REPLIES } from './cues.js';

/** Returns the labels of REPLIES if `clause` consists of nothing else, apart from names, dates, fillers and emoji. */
function listReplyLabels({ tokens }, members) {
  const labels = [];
  for (let index = 0; index < tokens.length;) {
    const reply = matchPhraseAt(tokens, index, REPLIES);
    const match = reply ?? matchPhraseAt(tokens, index, FILLERS) ?? members.matchNameAt(tokens, index);
    if (!match && !tokens[index].date && tokens[index].kind !== 'emoji')
      return labels.filter((label) => label === 'assent');
    if (reply) labels.push(reply.label);
    index = match?.end ?? index + 1;
  }
  return labels;
}

/** Returns the labels of MARKERS and REPLIES that apply to `sentence`. */
export function listMarkers(sentence, members) {
  const labels = [];
  for (const clause of sentence.clauses) {
    for (const match of findPhrases(clause.tokens, MARKERS)) labels.push(match.label);
    if (!clause.hasQuestionMark) labels.push(...listReplyLabels(clause, members));
  }
  return labels;
}
