import DataLoader from 'dataloader';

/**
 * Has requests that arrive together share one query. Nothing is cached, so each answer is read
 * after it was asked for. A key that PostgreSQL would refuse fails all who share its query.
 */
export function together<Key, Value>(read: (keys: readonly Key[]) => Promise<Value[]>) {
  const loader = new DataLoader(read, { cache: false, batchScheduleFn: setImmediate });
  return (key: Key) => loader.load(key);
}
