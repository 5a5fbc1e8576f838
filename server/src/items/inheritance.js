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

/** Returns the parts of `item` that differ from `previousItem` and are stated by a message after its export. */
function listChangedParts(item, previousItem) {
  const [parts, previousParts] = [item.extracted, previousItem.extracted].map(splitValues);
  // Items stored by release 1.0.0 have no `statedAt`.
  return Object.entries(item.extracted.statedAt ?? {})
    .filter(([, sentAt]) => sentAt > previousItem.chatPeriodEnd)
    .map(([part]) => part)
    .filter((part) => !isDeepStrictEqual(parts[part], previousParts[part]));
}

/** Returns the fields whose overrides in `previousItem` are outdated by the messages of `item`. */
function listSupersededFields(item, previousItem) {
  return listChangedParts(item, previousItem).flatMap((part) => {
    if (SCHEDULE_PARTS.includes(part)) return getFieldGroup(item.type === 'todo' ? 'dueAt' : 'startAt');
    // "The gym" does not replace the user's "The gym, second floor".
    const isImpliedByEdit =
      part === 'place' && subtractWords(item.extracted.place, previousItem.overrides.place ?? '').length === 0;
    return isImpliedByEdit ? [] : getFieldGroup(part);
  });
}

/** If the chat changed one part of the schedule and the user another, returns the fields with both. Otherwise `{}`. */
function mergeSchedule(item, previousItem) {
  const changedParts = listChangedParts(item, previousItem).filter((part) => SCHEDULE_PARTS.includes(part));
  const previousParts = splitSchedule(previousItem.extracted);
  const userParts = splitSchedule(applyOverrides(previousItem));
  const isKept = (part) => !changedParts.includes(part) && !isDeepStrictEqual(userParts[part], previousParts[part]);
  if (changedParts.length === 0 || !SCHEDULE_PARTS.some(isKept)) return {};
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
