// Small helpers for plain records.

export const pick = (record, names) => {
  const picked = {};
  for (const name of names) if (name in record) picked[name] = record[name];
  return picked;
};

export const unique = (values) => [...new Set(values)];

export const indexBy = (records, name) => new Map(records.map((record) => [record[name], record]));

export const groupBy = (records, name) => {
  const groups = new Map();
  for (const record of records) {
    const group = groups.get(record[name]);
    if (group) group.push(record);
    else groups.set(record[name], [record]);
  }
  return groups;
};

/** The entries of `changes` that differ from `record`. */
export const differences = (record, changes) =>
  Object.fromEntries(
    Object.entries(changes).filter(
      ([name, value]) =>
        value !== undefined && JSON.stringify(value) !== JSON.stringify(record[name]),
    ),
  );

/** The distinct values that `records` have under `name`, leaving out the empty ones. */
export const valuesOf = (records, name) =>
  unique(records.map((record) => record[name]).filter(Boolean));

/** Ties go to the earlier id, as they do in the database's lists. */
export const byStart = (a, b) => ((a.start === b.start ? a.id < b.id : a.start < b.start) ? -1 : 1);
