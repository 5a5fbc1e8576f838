import { POSSESSIVE_ENDING } from '../languages/en/grammar.js';
import * as en from '../languages/en/names.js';
import * as he from '../languages/he/names.js';
import { appendToGroup } from '../text/collections.js';
import { NON_DIGITS } from '../text/token-patterns.js';
import { formatFirstName, parseDisplayName } from './display-name.js';
import { getSoundKey } from './sound-key.js';

const MIN_SHORT_NAME_LENGTH = 3;
const MIN_SOUND_KEY_LENGTH = 2;
const PHONE_SUFFIX_LENGTH = 7;
const HEBREW_CONJUNCTION = /^[וש].../;
const DIMINUTIVE_SUFFIX = /(?<=...)(?:s|y|ie|י|וש|לה)$/;
const NO_MEMBERS = [];
const NICKNAMES_BY_NAME = indexNicknames([...en.NICKNAME_GROUPS, ...he.NICKNAME_GROUPS]);

/**
 * @typedef {object} Member
 * @property {string} sender The display name, exactly as exported.
 * @property {string | null} firstName Null for a member who appears as a phone number.
 * @property {string[]} words The normalized tokens of the display name.
 */

const getPhoneSuffix = (text) => text.replace(NON_DIGITS, '').slice(-PHONE_SUFFIX_LENGTH);

function indexNicknames(groups) {
  const nicknamesByName = new Map();
  for (const names of groups.map((group) => group.split(' '))) {
    for (const name of names) nicknamesByName.set(name, [...(nicknamesByName.get(name) ?? []), ...names]);
  }
  return nicknamesByName;
}

function listNicknames({ normalized: name, language }) {
  const nicknames = [...(NICKNAMES_BY_NAME.get(name) ?? [])];
  if (language === 'he') return [...nicknames, name.replace(DIMINUTIVE_SUFFIX, '')];
  for (let length = MIN_SHORT_NAME_LENGTH; length < name.length; length++) nicknames.push(name.slice(0, length));
  return nicknames;
}

function indexMembers(senders) {
  const index = { firstName: new Map(), alias: new Map(), en: new Map(), he: new Map(), phone: new Map() };
  const members = senders.map((sender) => {
    const { tokens, firstName, otherNames } = parseDisplayName(sender);
    const member = {
      sender,
      firstName: formatFirstName({ firstName, otherNames }),
      words: tokens.map((token) => token.normalized),
    };
    if (!firstName) {
      appendToGroup(index.phone, getPhoneSuffix(sender), member);
      return member;
    }
    appendToGroup(index.firstName, firstName.normalized, member);
    appendToGroup(firstName.language === 'he' ? index.en : index.he, getSoundKey(firstName.normalized), member);
    const aliases = [...otherNames.map((token) => token.normalized), ...listNicknames(firstName)];
    for (const alias of aliases) appendToGroup(index.alias, alias, member);
    return member;
  });
  return { members, index };
}

/** Returns the members saved under a short form of the capitalized name `token`: "kev" for "Kevin". */
function findShortenedName(index, { text, normalized }) {
  if (text[0] === normalized[0]) return undefined;
  return (
    index.firstName.get(normalized.slice(0, MIN_SHORT_NAME_LENGTH + 1)) ??
    index.firstName.get(normalized.slice(0, MIN_SHORT_NAME_LENGTH))
  );
}

/** Returns the members of whose name `name` is a diminutive: "Katie" for "Kat". */
function findBaseName(index, name) {
  const suffixOffset = name.search(DIMINUTIVE_SUFFIX);
  if (suffixOffset === -1) return undefined;
  const baseName = name.slice(0, suffixOffset);
  return index.firstName.get(baseName) ?? index.alias.get(baseName);
}

/** Returns the members whom `token` may name, trying the most reliable kind of match first. */
function listCandidates(index, token, name) {
  if (token.kind === 'number')
    return name.length >= PHONE_SUFFIX_LENGTH ? index.phone.get(getPhoneSuffix(name)) : undefined;
  if (index.firstName.has(name)) return index.firstName.get(name);
  if (token.isStopWord || !token.language || token.verbs.length > 0) return undefined;
  const candidates = index.alias.get(name) ?? findBaseName(index, name) ?? findShortenedName(index, token);
  if (candidates || index[token.language].size === 0) return candidates;
  const soundKey = getSoundKey(name);
  return soundKey.length >= MIN_SOUND_KEY_LENGTH ? index[token.language].get(soundKey) : undefined;
}

function findNamedMembers(index, token) {
  const name = token.normalized;
  const members =
    listCandidates(index, token, name) ??
    (HEBREW_CONJUNCTION.test(name) ? listCandidates(index, token, name.slice(1)) : undefined);
  return members && !POSSESSIVE_ENDING.test(token.text) ? members : undefined;
}

/** Returns the index after the words of `member`'s display name that continue from `tokens[start]`. */
function findNameEnd(member, tokens, start) {
  const offset = Math.max(member.words.indexOf(tokens[start].normalized), 0) - start;
  let end = start + 1;
  while (end < tokens.length && tokens[end].normalized === member.words[end + offset]) end++;
  return end;
}

function matchLongestName(members, tokens, start) {
  let best = null;
  let isAmbiguous = false;
  for (const member of members) {
    const end = findNameEnd(member, tokens, start);
    if (best && (end < best.end || member.sender === best.sender)) continue;
    isAmbiguous = end === best?.end;
    best = { sender: member.sender, end };
  }
  return isAmbiguous ? null : best;
}

/** Resolves first names, nicknames, mentions and transliterations to the `senders` of one chat. */
class MemberDirectory {
  #index;
  #membersBySender;

  constructor(senders) {
    const { members, index } = indexMembers(senders);
    this.#index = index;
    this.#membersBySender = new Map(members.map((member) => [member.sender, member]));
    this.count = members.length;
  }

  has(sender) {
    return this.#membersBySender.has(sender);
  }

  getFirstName(sender) {
    return this.#membersBySender.get(sender)?.firstName ?? null;
  }

  /**
   * Returns `{ sender, end }` for the member whose name starts at `tokens[start]`, or null if there is none or
   * several fit equally. Many names are also common words, so call it only where the grammar allows a name.
   */
  matchNameAt(tokens, start) {
    const { word } = tokens[start];
    word.namedMembers ??= findNamedMembers(this.#index, tokens[start]) ?? NO_MEMBERS;
    return word.namedMembers === NO_MEMBERS ? null : matchLongestName(word.namedMembers, tokens, start);
  }
}

export const buildMembers = (senders) => new MemberDirectory(senders);
