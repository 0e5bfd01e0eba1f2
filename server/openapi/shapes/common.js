// Shapes are strict, so that a field that nobody documented fails the tests.
import {z} from '@ongi/rules/fields';

export const shape = z.strictObject;

export const named = (id, schema, description) =>
  schema.meta({id, description});

export const text = z.string();
export const optionalText = text.nullable();
export const texts = z.array(text);
export const flag = z.boolean();
export const count = z.int32().min(0);

export const id = named('Id', z.guid());
export const instant = named('Instant', z.iso.datetime(), 'In UTC');
export const date = named('Date', z.iso.date(), 'In Korea');
export const time = named('Time', text.regex(/^\d\d:\d\d$/), 'In Korea');

export const done = named('Done', shape({}));

export const pageOf = item =>
  shape({items: z.array(item), nextCursor: optionalText});

export const slot = named('Slot', shape({date, slot: time}));

/** A reply that is not JSON has one of these content `types`. With none it is empty. */
export const notJson = (...types) => ({types});

export const empty = notJson();

export const only = (schema, ...names) =>
  schema.pick(Object.fromEntries(names.map(name => [name, true])));
