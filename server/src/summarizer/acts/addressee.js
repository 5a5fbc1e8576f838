import { findPhrases, skipPhrases } from '../text/phrases.js';
import { isSameLine } from '../text/spans.js';
import { getTokenAt, hasTerm } from '../text/tokens.js';
import { FILLERS, MARKERS } from './cues.js';
import { findDeadline } from './dates.js';
import { isMention, matchHeadingRecipient, matchPersonAt } from './people.js';

const GROUP_SUBJECTS = ['everyone', 'group', 'listeners'];
const GROUP_VERB_CATEGORIES = ['register', 'pay', 'send', 'bring'];
const GROUP_FORMS = ['payment', 'polite', 'invitation'];
const PAPERWORK_CATEGORIES = ['register', 'statement'];

function findMention(sentence, members) {
  const { tokens, message } = sentence;
  const index = tokens.findIndex((token) => isMention(message, token));
  return index === -1 ? null : matchPersonAt(sentence, index, members);
}

function findLeadingName({ clauses }, members) {
  for (let index = 0; index < clauses.length; index++) {
    const clause = clauses[index];
    const { tokens } = clause;
    const start = skipPhrases(tokens, 0, FILLERS);
    if (start === tokens.length || tokens[start].date) continue;
    // Someone who never writes is more often talked about than addressed, so the name must stand alone.
    const isVocative = clause.index === 0 && start === tokens.length - 1;
    const name = isVocative ? matchPersonAt(clause, start, members) : members.matchNameAt(tokens, start);
    if (name) return name;
  }
  return null;
}

function findTrailingName({ tokens }, members) {
  let index = tokens.length - 1;
  while (index >= 0 && !hasTerm(tokens[index])) index--;
  return index === -1 ? null : members.matchNameAt(tokens, index);
}

/**
 * Returns `{ sender, isTrailing }` for the member to whom `sentence` is addressed, or null.
 * A trailing name is weak evidence, since it may be an object: "send it to Dana".
 */
export function findAddressee(sentence, members) {
  const mention = sentence.message.text.includes('@') ? findMention(sentence, members) : null;
  const leadingName =
    mention ?? findLeadingName(sentence, members) ?? matchHeadingRecipient(sentence.clauses[0], members);
  const name = leadingName ?? findTrailingName(sentence, members);
  return name && name.sender !== sentence.message.sender ? { sender: name.sender, isTrailing: !leadingName } : null;
}

function findRequestedMember({ type, form, subject, utterance }, previousUtterance) {
  const isNamedFamily =
    subject === 'listeners' &&
    utterance.addressee?.isTrailing === false &&
    utterance.sentence.clauses[0].terms.length === 1;
  if (isNamedFamily) return utterance.addressee.sender;
  if (type === 'volunteerCall' || (GROUP_SUBJECTS.includes(subject) && form !== 'responsibility')) return null;
  const { addressee, sentence } = utterance;
  const isAfterDate = Boolean(getTokenAt(sentence.tokens, sentence.tokens.length - 2)?.date);
  if (addressee && (!addressee.isTrailing || form === 'favor' || (subject === 'listener' && isAfterDate)))
    return addressee.sender;
  if (previousUtterance?.addressee?.isTrailing !== false || utterance.markers.everyone) return null;
  const isOwnLine = previousUtterance.acts.length > 0 && !isSameLine(previousUtterance.sentence, utterance.sentence);
  return isOwnLine ? null : previousUtterance.addressee.sender;
}

/** "הורים יקרים, יש לחתום על האישור" */
function isGroupNotice({ type, action, turn }) {
  return (
    type === 'need' &&
    action.lemma !== null &&
    GROUP_VERB_CATEGORIES.includes(action.category) &&
    (turn.markers.everyone || turn.markers.reminder)
  );
}

/** "Permission slips need to be back by Friday", but not "we need to sign the contract by Friday". */
function isGroupPaperwork({ action, subject }) {
  const isPaperwork = action.nounKind === 'document' && PAPERWORK_CATEGORIES.includes(action.category);
  return isPaperwork && subject !== 'speakers' && findDeadline(action.clause) !== undefined;
}

/** Sets whom `act` asks: a member named in its clause, its sentence or the sentence before, or the whole group. */
export function resolveAudience(act, previousUtterance) {
  if (act.type === 'commitment') {
    act.addressee = null;
    return;
  }
  if (act.form !== 'listEntry' && act.addressee === act.turn.message.sender) act.addressee = null;
  act.addressee ??= findRequestedMember(act, previousUtterance);
  act.isForEveryone =
    !act.addressee &&
    act.type !== 'volunteerCall' &&
    (GROUP_SUBJECTS.includes(act.subject) ||
      GROUP_FORMS.includes(act.form) ||
      isGroupNotice(act) ||
      isGroupPaperwork(act) ||
      findPhrases(act.action.tokens, MARKERS).some(
        ({ label }) => label === 'perPerson' || (label === 'everyone' && !act.action.lemma),
      ));
}
