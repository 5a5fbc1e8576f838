import { findPhrases, skipPhrases } from '../text/phrases.js';
import { FILLERS, MARKERS } from './cues.js';

const MENTION_PREFIX = /@~?\s?$/;
const GROUP_SUBJECTS = ['everyone', 'group', 'listeners'];
const GROUP_FORMS = ['payment', 'polite'];
const MAX_MENTION_PREFIX_LENGTH = 3;

function findMention({ tokens, message }, members) {
  if (!message.text.includes('@')) return null;
  const index = tokens.findIndex(({ startOffset }) =>
    MENTION_PREFIX.test(message.text.slice(Math.max(startOffset - MAX_MENTION_PREFIX_LENGTH, 0), startOffset)),
  );
  return index === -1 ? null : members.matchNameAt(tokens, index);
}

function findLeadingName({ clauses }, members) {
  for (const { tokens } of clauses) {
    const start = skipPhrases(tokens, 0, FILLERS);
    const name = start < tokens.length && !tokens[start].date && members.matchNameAt(tokens, start);
    if (name) return name;
  }
  return null;
}

function findTrailingName({ tokens }, members) {
  const index = tokens.findLastIndex((token) => token.term);
  return index === -1 ? null : members.matchNameAt(tokens, index);
}

/**
 * Returns `{ sender, isTrailing }` for the member to whom `sentence` is addressed, or null.
 * A trailing name is weak evidence, since it may be an object: "send it to Dana".
 */
export function findAddressee(sentence, members) {
  const leadingName = findMention(sentence, members) ?? findLeadingName(sentence, members);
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
  const { addressee } = utterance;
  if (addressee && (!addressee.isTrailing || form === 'favor')) return addressee.sender;
  return previousUtterance?.addressee?.isTrailing === false ? previousUtterance.addressee.sender : null;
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
      findPhrases(act.action.tokens, MARKERS).some(
        ({ label }) => label === 'perPerson' || (label === 'everyone' && !act.action.lemma),
      ));
}
