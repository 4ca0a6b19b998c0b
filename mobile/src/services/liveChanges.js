// Refreshes the queries that a change touches. A query names what it shows in `meta.live`:
// a kind of record ("assignment"), or one record ("assignment:<id>").

const FIRST_WAIT_MS = 15;
const LONGEST_WAIT_MS = 2000;

const touches = (changed) => (query) => query.meta?.live?.some((name) => changed.has(name));

/** For a write's own effects, which should show at once: every query on any record of these kinds. */
export const refreshKinds = (client, kinds) =>
  client.invalidateQueries({
    predicate: ({ meta }) => meta?.live?.some((name) => kinds.includes(name.split(':')[0])),
  });

/** `note` takes each change. While changes keep coming, it waits longer between refreshes. */
export const createChangeMerger = (client) => {
  let changed = new Set();
  let timer = null;

  const refreshAfter = (wait) => {
    timer = setTimeout(() => {
      timer = null;
      if (!changed.size) return;
      client.invalidateQueries({ predicate: touches(changed) });
      changed = new Set();
      refreshAfter(Math.min(Math.max(wait * 3, 250), LONGEST_WAIT_MS));
    }, wait);
  };

  return {
    note: ({ kind, id }) => {
      changed.add(kind).add(`${kind}:${id}`);
      if (!timer) refreshAfter(FIRST_WAIT_MS);
    },
    stop: () => clearTimeout(timer),
  };
};
