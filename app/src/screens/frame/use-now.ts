import { useEffect, useState } from 'react';
import { useFeatures } from './features.ts';

const TICK_MS = 15_000;

/** The device's epoch milliseconds, fresh enough for text that counts minutes. */
export function useNow(): number {
  const { lifecycle } = useFeatures().services;
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const stopListening = lifecycle.onChange(tick);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [lifecycle]);

  return now;
}
