// Tells what kind of event a Keyword names.
import * as en from '../languages/en/event-nouns.js';
import * as he from '../languages/he/event-nouns.js';

const DAYS_OFF = new Set([...en.DAYS_OFF, ...he.DAYS_OFF]);
const DAILY_HOURS = new Set([...en.DAILY_HOURS, ...he.DAILY_HOURS]);
const TRANSPORTS = new Set([...en.TRANSPORTS, ...he.TRANSPORTS]);
const OUTINGS = new Set([en, he].flatMap((tables) => Object.values(tables.OUTINGS).flat()));

export const isDayOff = (keyword) => DAYS_OFF.has(keyword?.concept);
export const isDailyHours = (keyword) => DAILY_HOURS.has(keyword?.concept);
export const isTransport = (keyword) => TRANSPORTS.has(keyword?.concept);
export const isOuting = (keyword) => OUTINGS.has(keyword?.concept);
export const isLanding = ({ concept }) => concept === en.LANDING_CONCEPT || concept === he.LANDING_CONCEPT;
export const isDisruptionPredicate = (keyword) => keyword?.category === 'disruption' && keyword.isPredicate;
