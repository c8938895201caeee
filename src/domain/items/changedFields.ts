import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

/** Fields that are valid only together, so an edit of one writes its whole group. */
const FIELD_GROUPS = [
  ['kind', 'intervalDays', 'calendarRule', 'dueAt'],
  ['lengthValue', 'lengthUnit'],
  ['language', 'isLanguageChosen'],
];

/** Returns the values of `fieldNames`, and of the fields that are written together with them. */
export function pickFieldGroups<Fields extends object>(
  fields: Fields,
  fieldNames: string[],
): Partial<Fields> {
  return pick(
    fields,
    fieldNames.flatMap(name => FIELD_GROUPS.find(group => group.includes(name)) ?? name),
  );
}

/**
 * Returns the edited fields that differ from the ones that a form opened with, each with its
 * group. Saving only these keeps what another phone changed while the form was open.
 */
export function getChangedFields<Fields extends Record<string, unknown>>(
  initialFields: Fields,
  editedFields: Fields,
): Partial<Fields> {
  const changedNames = Object.keys(editedFields).filter(
    name => !isEqual(initialFields[name], editedFields[name]),
  );
  return pickFieldGroups(editedFields, changedNames);
}

/** Returns `changes`, with `snooze: null` when they hold the field group of the schedule. */
export function addSnoozeReset<Changes extends object>(changes: Changes): Changes {
  return 'kind' in changes ? { ...changes, snooze: null } : changes;
}
