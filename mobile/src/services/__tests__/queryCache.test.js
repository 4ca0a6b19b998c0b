import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createQueryCache } from '../queryCache';

const cacheOf = (id) => {
  const { client, persistOptions } = createQueryCache({ authId: id, id }, () => true);
  return { queryClient: client, ...persistOptions };
};

const keysAfterRestart = async (id) => {
  const cache = cacheOf(id);
  await persistQueryClientRestore(cache);
  const keys = cache.queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey: [key] }) => key);
  cache.queryClient.clear();
  return keys;
};

test('the saved copy is one person’s, and drops its oldest data to fit', async () => {
  const cache = cacheOf('first');
  const sizes = { huge: 2_000_000, newest: 400_000, newer: 400_000, older: 400_000, small: 10 };
  cache.queryClient.setQueryData(['not to be saved'], 'x');
  Object.entries(sizes).forEach(([key, size], age) => {
    cache.queryClient.setQueryDefaults([key], { meta: { saved: true } });
    cache.queryClient.setQueryData([key], 'x'.repeat(size), { updatedAt: Date.now() - 1000 * age });
  });
  await persistQueryClientSave(cache);
  cache.queryClient.clear();

  expect(await keysAfterRestart('first')).toEqual(['newest', 'newer', 'small']);
  expect(await keysAfterRestart('second')).toEqual([]);
});
