import { timeSchema } from '../../types/records';
import { COLLECTIONS, mapTimes } from './collections';

test.each(Object.entries(COLLECTIONS))(
  'each time of %s is converted, and no other field',
  (_, { schema }) => {
    const converted = mapTimes(schema.entries, () => 'converted');
    for (const [name, field] of Object.entries(schema.entries)) {
      const isTime = (field.wrapped ?? field) === timeSchema;
      expect([name, converted[name] === 'converted']).toEqual([name, isTime]);
    }
  },
);
