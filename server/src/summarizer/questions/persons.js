// Replaces "she" or "his" in a title by the person whom the chat just mentioned.
import { isFirstName } from '../acts/people.js';
import * as en from '../languages/en/question-persons.js';
import * as he from '../languages/he/question-persons.js';
import {
  compileBilingualPhrases,
  findPhrase,
  findPhrases,
  getMatchedPrefix,
  hasPhrase,
  matchPhraseAt,
} from '../text/phrases.js';
import { DAY_MS } from '../text/time.js';
import { listPrecedingPosts } from '../threads/posts.js';

const LANGUAGES = { en, he };
const PRONOUNS = compileBilingualPhrases(en.PRONOUNS, he.PRONOUNS);
const PERSON_NOUNS = compileBilingualPhrases(en.PERSON_NOUNS, he.PERSON_NOUNS, { allowPrefixes: true });
const MAX_ANTECEDENT_DISTANCE = 10;
const MAX_SHARED_PERSON_DISTANCE = 30;
const MIN_SHARING_SENDER_COUNT = 3;
/** Terse posts and those that use the same pronoun do not count. */
const MAX_UNRELATED_POST_COUNT = 1;

export const hasPersonalPronoun = (tokens) => hasPhrase(tokens, PRONOUNS);

const getOnlyValue = (values) => (new Set(values).size === 1 ? values[0] : null);

function readPerson(tokens, index) {
  const token = tokens[index];
  return LANGUAGES[token.language].readPerson(tokens, index, getMatchedPrefix(token, PERSON_NOUNS));
}

/** Returns the names of the people in `tokens` whom a pronoun of `gender` can stand for. */
function listPersons(tokens, gender, members) {
  const names = [];
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    const label = matchPhraseAt(tokens, index, PERSON_NOUNS)?.label;
    if (label) {
      const { name, tokenCount } = readPerson(tokens, index);
      if (label === gender || label === 'any') names.push(name);
      index += tokenCount - 1;
    } else if (isFirstName(token) && !members.matchNameAt(tokens, index)) {
      // A member's name is more often an address than a mention.
      const hasSecondName = token.separator === ' ' && index + 1 < tokens.length && isFirstName(tokens[index + 1]);
      names.push(hasSecondName ? `${token.text} ${tokens[++index].text}` : token.text);
    }
  }
  return names;
}

/** Returns the "Dad" or "Mrs Clarke" whom several members call only "he" or "she", if the chat has one such person. */
function findSharedPerson(gender, post, posts) {
  const names = listPrecedingPosts(post, posts, MAX_SHARED_PERSON_DISTANCE, Infinity).flatMap(
    ({ message: { tokens } }) =>
      findPhrases(tokens, PERSON_NOUNS)
        .filter(({ label }) => label === gender)
        .map(({ start }) => readPerson(tokens, start).name),
  );
  return getOnlyValue(names);
}

/** Returns the only person whom the message of `pronoun`, or else the posts before it, mention. */
function findAntecedent(pronoun, gender, post, { posts, chat: { members } }) {
  const { tokens } = post.message;
  const ownPersons = listPersons(tokens.slice(0, tokens.indexOf(pronoun)), gender, members);
  if (ownPersons.length > 0) return getOnlyValue(ownPersons);

  const messages = listPrecedingPosts(post, posts, MAX_ANTECEDENT_DISTANCE, DAY_MS).map(({ message }) => message);
  const personsByMessage = messages.map((message) => listPersons(message.tokens, gender, members));
  const hasPerson = (persons) => persons.length > 0;
  const usesPronoun = (message) => findPhrase(message.tokens, PRONOUNS)?.label === gender;
  // A pronoun that was in use before a person came up stands for someone else.
  const personIndex = personsByMessage.findIndex(hasPerson);
  const earlierUses = (personIndex === -1 ? messages : messages.slice(0, personIndex)).filter(usesPronoun);
  const senderCount = new Set([...earlierUses, post.message].map(({ sender }) => sender)).size;
  if (senderCount >= MIN_SHARING_SENDER_COUNT) return findSharedPerson(gender, post, posts);
  if (earlierUses.length > 0) return null;
  const unrelatedMessages = messages
    .slice(personsByMessage.findLastIndex(hasPerson) + 1)
    .filter((message) => message.terms.length > 1 && !usesPronoun(message));
  return unrelatedMessages.length <= MAX_UNRELATED_POST_COUNT ? getOnlyValue(personsByMessage.flat()) : null;
}

/** Returns `tokens` of `post` with a name for their first personal pronoun, if it can stand for only one person. */
export function resolvePersonalPronoun(tokens, post, conversation) {
  const match = findPhrase(tokens, PRONOUNS);
  if (!match) return tokens;
  const { start: index, label: gender } = match;
  const { members } = conversation.chat;
  const before = tokens.slice(0, index);
  const namesMember = before.some((_, start) => members.matchNameAt(before, start));
  // A Hebrew pronoun can stand for any noun before it.
  const followsHebrewNoun = before.some(({ language, term, verbs }) => language === 'he' && term && verbs.length === 0);
  if (namesMember || followsHebrewNoun || listPersons(before, gender, members).length > 0) return tokens;
  const pronoun = tokens[index];
  const name = findAntecedent(pronoun, gender, post, conversation);
  const text = name && LANGUAGES[pronoun.language].replacePronoun(tokens, index, name);
  return text ? tokens.with(index, { ...pronoun, text }) : tokens;
}
