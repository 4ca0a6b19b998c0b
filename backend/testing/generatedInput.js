// Makes input from a schema: values that it allows, at their edges too, and values that it does not.
import fc from 'fast-check';
import { z } from 'zod';

const DATES = ['2027-01-12', '2027-01-14', '2027-01-04', '2027-03-14', '1950-01-01', '2099-12-31'];
const TIMES = ['09:00', '17:00', '00:00', '02:30', '23:59'];
const INSTANTS = [
  ...['08T14', '08T16', '19T14', '19T16'].map((dayAndHour) => `2027-01-${dayAndHour}:00:00Z`),
  '1950-01-01T00:00:00+14:00',
  '2099-12-31T23:59:59-12:00',
];
const DECIMALS = ['42.5', '0', '0.001', '9999999.999'];
const AWKWARD_TEXT = [
  `'; drop table users; --`,
  '<img src=x onerror=alert(1)>',
  '%_!\\',
  '=1+1',
  '__proto__',
  'constructor',
  '(((*[',
  '---',
  '\u202eİß👩‍👩‍👧\r\n\u0301',
];

const WRONG_VALUES = [
  ...[null, true, 0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, '', ' ', 'NaN', '1e999', '-0'],
  ...[
    '\0',
    'a\0b',
    '\ud800',
    'x'.repeat(6000),
    '2027-02-30',
    '0000-00-00',
    '+275760-09-13T00:00Z',
    '24:00',
  ],
  ...[[], [null], [[]], [{}], ['a', 'a'], {}, { length: 1e9 }, { toString: 1, valueOf: 1 }],
  JSON.parse('{"__proto__": {"role": "admin"}}'),
  ...AWKWARD_TEXT,
  ...['a', 'a\nb', 'a\nb\nc', '\0\n\0', '9'.repeat(30)].map((cursor) => btoa(cursor)),
];

const anyOf = (values) => fc.constantFrom(...values);
const mostly = (usual, rare) => fc.oneof({ arbitrary: usual, weight: 4 }, rare);

const textFor = ({ pattern, maxLength = 200 }) => {
  const fitting = [
    ...DATES,
    ...TIMES,
    ...INSTANTS,
    ...DECIMALS,
    'abc',
    'https://example.org/a',
  ].filter((value) => new RegExp(pattern).test(value));
  if (pattern && fitting.length) return anyOf(fitting);
  return mostly(
    anyOf(['Sample words here', ...DECIMALS]),
    anyOf([...AWKWARD_TEXT, 'é'.repeat(maxLength)]),
  );
};

/** `known(name)` lists real values for a field, such as ids, so that input gets past the look-ups. */
const allowedBy = (schema, name, known) => {
  const { type, properties = {}, required = [], items, minItems = 0 } = schema;
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => allowedBy(choice, name, known)));
  if (type === 'null') return fc.constant(null);
  if (schema.enum) return anyOf(schema.enum);
  if (type === 'array')
    return fc.array(allowedBy(items ?? {}, name, known), {
      minLength: minItems,
      maxLength: minItems + 2,
    });
  if (type === 'object') {
    const fields = Object.entries(properties).map(([key, field]) => [
      key,
      allowedBy(field, key, known),
    ]);
    const model = Object.fromEntries(fields);
    const options = { requiredKeys: required, noNullPrototype: true };
    const bare = Object.fromEntries(fields.filter(([key]) => required.includes(key)));
    return fc.oneof(fc.record(model, options), fc.record(bare, options));
  }
  if (type === 'boolean') return fc.boolean();
  const { minimum = 0, maximum = 100 } = schema;
  const general = ['integer', 'number'].includes(type)
    ? anyOf([minimum, minimum + 1, maximum])
    : textFor(schema);
  return known(name)?.length ? mostly(anyOf(known(name)), general) : general;
};

const placesIn = (value, path = []) => [
  path,
  ...(value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) => placesIn(inner, [...path, key]))
    : []),
];

const withValueAt = (whole, [key, ...rest], value) => {
  if (key === undefined) return value;
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  return Object.assign(copy, { [key]: withValueAt(whole?.[key], rest, value) });
};

/** `count` inputs: half that the schema allows, where any can be found, and half with one part spoiled. */
export const generatedInputs = (schema, { known, seed, count }) => {
  const described = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const candidates = fc.sample(allowedBy(described, '', known), { seed, numRuns: count * 20 });
  const allowed = candidates.filter((input) => schema.safeParse(input).success);
  const bases = [...allowed, ...candidates].slice(0, count / 2);
  const spoilers = fc.sample(fc.noBias(fc.tuple(fc.nat(), anyOf(WRONG_VALUES))), {
    seed,
    numRuns: bases.length,
  });
  const fields = Object.keys(described.properties ?? {}).map((key) => [key]);
  const spoiled = bases.map((input, index) => {
    const places = [...placesIn(input), ...fields];
    const [position, value] = spoilers[index];
    return withValueAt(input, places[position % places.length], value);
  });
  return bases.flatMap((input, index) => [spoiled[index], input]);
};
