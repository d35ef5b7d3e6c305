import { operations } from '@garson/contract';

const ID_PATTERN = '^[\\w-]{1,64}$';
/** These have an id's form, but are credentials or names that the sender makes up. */
const NOT_REFERENCES = ['clientId', 'deviceId', 'journalId', 'tableToken'];

const withoutNull = (schema) =>
  schema.anyOf
    ? withoutNull(schema.anyOf.find(({ type }) => type !== 'null'))
    : { ...schema, type: [schema.type].flat()[0] };

/**
 * An operation's input as a tree. A field's `path` has 0 for "the first of a list", and its `key` is that path without
 * the zeros: `lines.itemId`.
 */
function inputOf(name) {
  function describe(given, path, required) {
    const schema = withoutNull(given);
    const names = path.filter((step) => step !== 0);
    const children = schema.items
      ? [describe(schema.items, [...path, 0], true)]
      : Object.entries(schema.properties ?? {}).map(([property, inner]) =>
          describe(inner, [...path, property], schema.required?.includes(property)),
        );
    const last = names.at(-1);
    const looksLikeId =
      schema.type === 'string' && !schema.enum && (schema.pattern === ID_PATTERN || /Ids?$/.test(last));
    return {
      schema,
      path,
      required,
      children,
      name: last,
      key: names.join('.'),
      isId: looksLikeId && !NOT_REFERENCES.includes(last),
    };
  }
  return describe(operations[name].input.toJSONSchema({ io: 'input' }), [], true);
}

export const INPUTS = Object.fromEntries(Object.keys(operations).map((name) => [name, inputOf(name)]));

/** Every field under this one, at any depth. */
export function fieldsUnder({ children }) {
  return children.flatMap((child) => [child, ...fieldsUnder(child)]);
}

export function valueAt(input, path) {
  return path.reduce((value, step) => value?.[step], input);
}

/** A copy of the input with one value replaced. */
export function replacedAt(input, [step, ...rest], value) {
  if (step === undefined) return value;
  return Object.assign(step === 0 ? [...input] : { ...input }, { [step]: replacedAt(input[step], rest, value) });
}
