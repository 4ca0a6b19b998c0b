// Refreshes the queries that a change touches. A query names what it shows in `meta.live`:
// a kind of record ("assignment"), or one record ("assignment:<id>").

// One commit's events come within this.
const GATHER_MS = 15;
// While changes keep touching a query, each of its refreshes waits longer, unless they pause.
const WAITS_MS = [0, 500, 1500, 4000];
const PAUSE_MS = 250;
const BURST_ENDS_AFTER_MS = 1000;

/** For a write's own effects, which should show at once: every query on any record of these kinds. */
export const refreshKinds = (client, kinds) =>
  client.invalidateQueries({
    predicate: ({ meta }) => meta?.live?.some((name) => kinds.includes(name.split(':')[0])),
  });

const isFetching = ({ state }) => state.fetchStatus === 'fetching';

/** `note` takes each change. `catchUp` refreshes everything, after changes may have gone unheard. */
export const createChangeMerger = (client) => {
  const cache = client.getQueryCache();
  const bursts = new Map();
  const overtaken = new Set();
  let changed = new Set();
  let gathering = null;

  const invalidate = (query) => client.invalidateQueries({ predicate: (other) => other === query });

  // A reply on its way may predate the change. It is let through, since on a slow link starting
  // over at each change would show nothing at all, and then asked for again.
  const refresh = (query) => (isFetching(query) ? overtaken.add(query) : invalidate(query));
  const stopWatching = cache.subscribe(({ type, query }) => {
    if (type === 'removed') bursts.delete(query);
    if (!isFetching(query) && overtaken.delete(query)) setTimeout(() => refresh(query));
  });

  const refreshSoon = (query) => {
    const now = Date.now();
    const known = bursts.get(query);
    const burst = known && now - known.heardAt < BURST_ENDS_AFTER_MS ? known : { refreshes: 0 };
    bursts.set(query, burst);
    burst.heardAt = now;
    burst.dueAt ??= now + (WAITS_MS[burst.refreshes] ?? WAITS_MS.at(-1));
    clearTimeout(burst.timer);
    burst.timer = setTimeout(
      () => {
        Object.assign(burst, { dueAt: null, refreshes: burst.refreshes + 1 });
        refresh(query);
      },
      Math.min(burst.dueAt - now, PAUSE_MS),
    );
  };

  const refreshTouched = () => {
    const names = changed;
    [changed, gathering] = [new Set(), null];
    cache
      .findAll({ predicate: ({ meta }) => meta?.live?.some((name) => names.has(name)) ?? false })
      .forEach(refreshSoon);
  };

  return {
    note: ({ kind, id }) => {
      changed.add(kind).add(`${kind}:${id}`);
      gathering ??= setTimeout(refreshTouched, GATHER_MS);
    },
    catchUp: () => {
      // Refetches start over, as they may hang on a lost connection. React Query leaves first loads be.
      for (const query of cache.getAll())
        if (isFetching(query) && query.state.data === undefined) overtaken.add(query);
      client.invalidateQueries();
    },
    stop: () => {
      stopWatching();
      clearTimeout(gathering);
      bursts.forEach(({ timer }) => clearTimeout(timer));
    },
  };
};
