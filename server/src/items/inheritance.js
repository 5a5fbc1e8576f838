// Carries the user's changes between the versions of an item. An edit yields only to a change that the chat states.
import { isDeepStrictEqual } from 'node:util';
import { subtractWords } from '../lib/words.js';
import { applyOverrides, getFieldGroup, mergeOverrides } from './overrides.js';
import { joinSchedule, SCHEDULE_PARTS, splitSchedule } from './schedule.js';

function filterFields(values, isKept) {
  return Object.fromEntries(Object.entries(values).filter(([field]) => isKept(field)));
}

function splitValues(values) {
  return { ...splitSchedule(values), place: values.place, assignee: values.assignee };
}

/** Returns the parts of `item` that a message after the export of `previousItem` states. */
function listStatedParts(item, previousItem) {
  // Items stored by release 1.0.0 have no `statedAt`.
  const { statedAt = {} } = item.extracted;
  return Object.keys(statedAt).filter((part) => statedAt[part] > previousItem.chatPeriodEnd);
}

/** Returns the stated parts of `item` that differ from those extracted for `previousItem`. */
function listChangedParts(item, previousItem) {
  const [parts, previousParts] = [item.extracted, previousItem.extracted].map(splitValues);
  return listStatedParts(item, previousItem).filter((part) => !isDeepStrictEqual(parts[part], previousParts[part]));
}

/** "Gym" is no news after the user's "Gym, second floor", or after "the gym" from another release of the summarizer. */
function isKnownPlace(place, { extracted, overrides }) {
  return [extracted.place, overrides.place].some((known) => known && subtractWords(place, known).length === 0);
}

/** Returns the fields whose overrides in `previousItem` are outdated by the messages of `item`. */
function listSupersededFields(item, previousItem) {
  return listChangedParts(item, previousItem).flatMap((part) => {
    if (SCHEDULE_PARTS.includes(part)) return getFieldGroup(item.type === 'todo' ? 'dueAt' : 'startAt');
    return part === 'place' && isKnownPlace(item.extracted.place, previousItem) ? [] : getFieldGroup(part);
  });
}

/**
 * If the chat changed the schedule and the user edited a part that no new message states, returns the fields with both.
 * Otherwise `{}`. "Moved to Friday at 17:00" replaces an edited time even if 17:00 was extracted before.
 */
function mergeSchedule(item, previousItem) {
  const isRescheduled = listChangedParts(item, previousItem).some((part) => SCHEDULE_PARTS.includes(part));
  const userParts = splitSchedule(applyOverrides(previousItem));
  // A date that the user removed has no part to keep.
  if (!isRescheduled || userParts.day === null) return {};
  const statedParts = listStatedParts(item, previousItem);
  const previousParts = splitSchedule(previousItem.extracted);
  const isKept = (part) => !statedParts.includes(part) && !isDeepStrictEqual(userParts[part], previousParts[part]);
  if (!SCHEDULE_PARTS.some(isKept)) return {};
  return joinSchedule(item.type, { ...splitSchedule(item.extracted), ...filterFields(userParts, isKept) });
}

/** Returns the overrides of `previousItem` that still apply to `item`, its version in another import. */
export function inheritOverrides(item, previousItem) {
  if (Object.keys(previousItem.overrides).length === 0) return {};
  const supersededFields = listSupersededFields(item, previousItem);
  const overrides = filterFields(previousItem.overrides, (field) => !supersededFields.includes(field));
  return mergeOverrides({ ...item, overrides }, mergeSchedule(item, previousItem));
}

/**
 * Returns the overrides of `version` after those of `editedItem`, which has the same lineage, become `newOverrides`.
 * An edit that was queued offline can arrive after a re-import, and must not replace what that import changed.
 */
export function propagateOverrides(version, editedItem, newOverrides) {
  const updatedItem = { ...editedItem, overrides: newOverrides };
  const supersededFields = listSupersededFields(version, updatedItem);
  const inheritedOverrides = inheritOverrides(version, updatedItem);
  const isEdited = (field) => newOverrides[field] !== editedItem.overrides[field];
  const isPropagated = (field) =>
    getFieldGroup(field).some(isEdited) && (field in inheritedOverrides || !supersededFields.includes(field));
  return {
    ...filterFields(version.overrides, (field) => !isPropagated(field)),
    ...filterFields(inheritedOverrides, isPropagated),
  };
}
