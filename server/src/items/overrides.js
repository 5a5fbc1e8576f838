import { ApiError } from '../lib/api-error.js';
import { isValidEnd } from './schedule.js';

const COMMON_EDITABLE_FIELDS = ['pinned', 'dismissed', 'title'];
const ASSIGNMENT_FIELDS = ['assignee', 'assignedToAll'];
const SCHEDULE_FIELDS = ['startAt', 'endAt', 'allDay'];
const EDITABLE_FIELDS_BY_TYPE = {
  todo: [...COMMON_EDITABLE_FIELDS, ...ASSIGNMENT_FIELDS, 'dueAt', 'done'],
  event: [...COMMON_EDITABLE_FIELDS, ...SCHEDULE_FIELDS, 'place'],
};

/** Returns the values that the user sees: the extracted ones, replaced by the user's changes. */
export function applyOverrides({ extracted, overrides }) {
  return { pinned: false, dismissed: false, ...extracted, ...overrides };
}

/** The fields of a group are overridden together, so a re-import cannot pair the user's start with another end. */
export function getFieldGroup(field) {
  return [ASSIGNMENT_FIELDS, SCHEDULE_FIELDS].find((group) => group.includes(field)) ?? [field];
}

/** Returns the values that `changes` implies for related fields. */
function deriveImpliedChanges(values, { assignee, assignedToAll, startAt }) {
  const impliedChanges = {};
  if (assignee) impliedChanges.assignedToAll = false;
  if (assignedToAll) impliedChanges.assignee = null;
  if (startAt !== undefined && startAt !== values.startAt) {
    impliedChanges.allDay = startAt !== null && !startAt.includes('T');
    if (!isValidEnd({ startAt, endAt: values.endAt })) impliedChanges.endAt = null;
  }
  return impliedChanges;
}

function assertEditable(type, changes) {
  const editableFields = EDITABLE_FIELDS_BY_TYPE[type] ?? COMMON_EDITABLE_FIELDS;
  const invalidField = Object.keys(changes).find((field) => !editableFields.includes(field));
  if (invalidField) throw new ApiError('invalid_request', `${invalidField} does not apply to type ${type}`);
}

/**
 * Returns the overrides of `item` after `changes`. A value equal to the extracted one is not an override, so a field
 * that the user left as it was still follows later imports.
 */
export function mergeOverrides(item, changes) {
  assertEditable(item.type, changes);
  const currentValues = applyOverrides(item);
  const values = { ...currentValues, ...deriveImpliedChanges(currentValues, changes), ...changes };
  if (changes.endAt && !isValidEnd(values)) {
    throw new ApiError('invalid_request', `endAt ${values.endAt} does not follow startAt ${values.startAt}`);
  }
  const extractedValues = applyOverrides({ extracted: item.extracted, overrides: {} });
  const overrides = { ...item.overrides };
  for (const group of Object.keys(changes).map(getFieldGroup)) {
    const isOverridden = group.some((field) => values[field] !== extractedValues[field]);
    for (const field of group) {
      if (isOverridden) overrides[field] = values[field];
      else delete overrides[field];
    }
  }
  return overrides;
}
