// Tells what kind of event a Keyword names.
import * as en from '../languages/en/event-nouns.js';
import * as he from '../languages/he/event-nouns.js';

const DAYS_OFF = new Set([...en.DAYS_OFF, ...he.DAYS_OFF]);
const DAILY_HOURS = new Set([...en.DAILY_HOURS, ...he.DAILY_HOURS]);
const TRANSPORTS = new Set([...en.TRANSPORTS, ...he.TRANSPORTS]);
const OUTINGS = new Set([en, he].flatMap((tables) => Object.values(tables.OUTINGS).flat()));

export const isDisruption = (keyword) => keyword?.category === 'disruption';
export const isDisruptionPredicate = (keyword) => isDisruption(keyword) && keyword.isPredicate;
export const isDayOff = (keyword) => isDisruption(keyword) && DAYS_OFF.has(keyword.concept);
export const isDailyHours = (keyword) => isDisruptionPredicate(keyword) && DAILY_HOURS.has(keyword.concept);
export const isTransport = (keyword) => keyword?.category === 'appointment' && TRANSPORTS.has(keyword.concept);
export const isOuting = (keyword) => OUTINGS.has(keyword?.concept);
export const isLanding = ({ concept }) => concept === en.LANDING_CONCEPT || concept === he.LANDING_CONCEPT;
