import {
  deletedSessionSchema,
  deviceSchema,
  profileSchema,
  sessionSchema,
  timeSchema,
} from '../../types/records';

export const TIME_FIELDS = Object.entries({
  ...profileSchema.entries,
  ...deviceSchema.entries,
  ...sessionSchema.entries,
})
  .filter(
    ([, field]) => ('wrapped' in field ? field.wrapped : field) === timeSchema,
  )
  .map(([name]) => name);

/** What a delete removes. */
export const SESSION_CONTENT_FIELDS = Object.keys(sessionSchema.entries).filter(
  name => !(name in deletedSessionSchema.entries),
);
