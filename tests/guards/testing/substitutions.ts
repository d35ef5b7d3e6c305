import { randomUUID } from 'node:crypto';
import { fieldsUnder, INPUTS, replacedAt, valueAt } from './fields';
import { sampleOf } from './samples';

const idsOf = (name) => fieldsUnder(INPUTS[name]).filter(({ isId }) => isId);

/** The id fields that an operation's plain sample leaves out. */
export function optionalIdsOf(name, home) {
  return idsOf(name).filter(({ path }) => !valueAt(sampleOf(name, home), path));
}

/**
 * The ways to slip a foreign id into a good input: in each id field, behind an own one in each list, and in all
 * fields at once. `from(place)` takes the id from that place or, given none, makes one up.
 */
export function substitutions(name, home) {
  const own = (field) => sampleOf(name, home, field);
  const swap = (input, field, place) =>
    replacedAt(input, field.path, place ? valueAt(sampleOf(name, place, field), field.path) : randomUUID());

  const alone = (field) => ({ field: field.key, key: field.key, from: (place) => swap(own(field), field, place) });
  const behindOwn = (field) => {
    const list = field.path.slice(0, field.path.lastIndexOf(0));
    const entries = (place) => [own(field), alone(field).from(place)].flatMap((input) => valueAt(input, list));
    return {
      field: field.key,
      key: `second ${field.key}`,
      from: (place) => replacedAt(own(field), list, entries(place)),
    };
  };
  const fields = idsOf(name);
  const sent = fields.filter(({ path }) => valueAt(own(), path));
  const all = { key: 'every id', from: (place) => sent.reduce((input, field) => swap(input, field, place), own()) };
  return [
    ...fields.map(alone),
    ...fields.filter(({ path }) => path.includes(0)).map(behindOwn),
    ...(sent.length > 1 ? [all] : []),
  ];
}
