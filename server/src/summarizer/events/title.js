import * as en from '../languages/en/event-names.js';
import * as he from '../languages/he/event-names.js';
import { capitalize } from '../text/capitalize.js';
import { isDisruptionPredicate, isLanding } from './kinds.js';
import { findNameInContext } from './names/context.js';
import { describeMention } from './names/description.js';
import { isOneWord, PARTY_CONCEPTS } from './names/index.js';
import { findBirthday, findPronounOwner, findWriterAsSubject } from './names/people.js';

const LANGUAGES = { en, he };
const SHOUTED_TEXT = /^(?=[^a-z]*$).*[A-Z]{5}/s;
const PARTICLE_ENDING = / (?:up|in|out|through)$/;
const PROPER_NOUN = /^[A-Z][a-z]+$/;
const MAX_PLACE_LENGTH_IN_TITLE = 30;

export function toSentenceCase(text) {
  return capitalize(SHOUTED_TEXT.test(text) ? text.toLowerCase() : text).replace(en.ACRONYM, (word) =>
    word.toUpperCase(),
  );
}

/** Matches a name that says no more than "party" or "bowling", and a missing one. */
function mayBeBirthday({ keyword, name }) {
  if (!keyword || keyword.category === 'unlisted') return true;
  if (keyword.category === 'activity') return name.isBare;
  return (
    keyword.category === 'occasion' &&
    (keyword.isPredicate || (name.isBare && PARTY_CONCEPTS.includes(keyword.concept)))
  );
}

/** Matches "drinks" and "check in", which need their place to be told from others. */
const isSingleNoun = (name) => isOneWord(name) || (name.isBare && PARTICLE_ENDING.test(name.text));

function formatAtPlace(noun, { place, destination, mentions: [{ anchor }] }) {
  const { formatNameAtPlace } = LANGUAGES[anchor.language];
  const venue = destination ?? place;
  return venue?.text.length <= MAX_PLACE_LENGTH_IN_TITLE ? formatNameAtPlace(noun, venue) : noun;
}

function formatUnnamedEvent(event) {
  const [announcement] = event.mentions;
  const { UNNAMED_EVENT, UNNAMED_STAY, UNNAMED_TRIP } = LANGUAGES[announcement.anchor.language];
  if (event.destination) return formatAtPlace(UNNAMED_TRIP, event);
  return (
    describeMention(announcement, event.place) ?? formatAtPlace(event.endDate ? UNNAMED_STAY : UNNAMED_EVENT, event)
  );
}

/** Matches "opens at 10 instead of 8". */
function hasUnusualHours(keyword) {
  const { dates } = keyword.clause.sentence;
  return isDisruptionPredicate(keyword) && dates.some(({ isRejected, hasDay }) => isRejected && !hasDay);
}

function formatNamedEvent({ keyword, name }, event, chat) {
  const { language } = keyword.clause;
  const traveller = isLanding(keyword) && findWriterAsSubject(keyword, chat.members);
  if (traveller) return formatAtPlace(LANGUAGES[language].formatLanding(traveller), event);
  if (hasUnusualHours(keyword)) return LANGUAGES[language].formatShortDay(name.text);
  const isPersonal = keyword.category === 'appointment' || PARTY_CONCEPTS.includes(keyword.concept);
  const owner = isPersonal && !name.owner && findPronounOwner(keyword, chat);
  if (owner && !name.text.includes(owner.text)) return LANGUAGES[language].formatOwnedName(name.text, owner.text);
  const isDestination = keyword.category === 'unlisted' && event.endDate && PROPER_NOUN.test(name.text) && !event.place;
  if (isDestination) return en.formatTrip(name.text);
  return isSingleNoun(name) ? formatAtPlace(name.text, event) : name.text;
}

/** Returns the `{ keyword, name }` of `event`, or of a later source if its own name is only its venue, or undefined. */
function selectOwnName(event) {
  const isNamed = ({ keyword, name }) => keyword && name.text !== event.place?.text;
  return isNamed(event) ? event : event.sources.find(isNamed);
}

/** Returns the `title` of an EventState, and the `sentences` outside its sources that the title is taken from. */
export function buildTitle(event, chat) {
  const { anchor } = event.mentions[0];
  if (event.sources.some(({ isEventCard, name }) => isEventCard && name === event.name))
    return { title: event.name.text, sentences: [] };
  const birthday = mayBeBirthday(event) && findBirthday(event.sources[0].message, chat.members);
  if (birthday) {
    const title = LANGUAGES[anchor.language].formatBirthday(birthday.person, birthday.age);
    return { title: toSentenceCase(title), sentences: [birthday.sentence] };
  }
  const context = findNameInContext(event, chat);
  const naming = context ?? selectOwnName(event);
  return {
    title: toSentenceCase(naming ? formatNamedEvent(naming, event, chat) : formatUnnamedEvent(event)),
    sentences: context ? [context.keyword.clause.sentence] : [],
  };
}
