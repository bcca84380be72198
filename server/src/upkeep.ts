import { features } from './features';
import type { Services } from './services';

const UPKEEP_INTERVAL_MS = 60_000;

export async function runUpkeep(services: Services) {
  for (const feature of features) {
    await feature
      .upkeep?.(services)
      .catch((err: unknown) => services.logger.warn({ err }, 'upkeep failed'));
  }
}

/** Returns the function that stops it, which waits for a round under way. */
export function scheduleUpkeep(services: Services) {
  let round: Promise<void> | undefined;
  const timer = setInterval(() => {
    round ??= runUpkeep(services).finally(() => (round = undefined));
  }, UPKEEP_INTERVAL_MS).unref();

  return async () => {
    clearInterval(timer);
    await round;
  };
}
