import { useEffect, useState } from 'react';

const TICK_MS = 30_000;

/** The time, renewed often enough that "5 min ago" stays true on a screen left open. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
