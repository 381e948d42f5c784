import { useEffect, useState } from 'react';
import type { City } from '../../features/cities/city.ts';
import { outageOf, type Outage } from '../../features/tables/outage.ts';
import { useFeatures } from '../frame/features.ts';

type Estimate =
  { status: 'asking' } | { status: 'known'; bytes: number } | { status: 'failed'; failure: Outage };

export function useEstimate(city: City): [Estimate, askAgain: () => void] {
  const { cities } = useFeatures();
  const [estimate, setEstimate] = useState<Estimate>({ status: 'asking' });
  const asking = estimate.status === 'asking';

  useEffect(() => {
    if (!asking) return;
    const request = new AbortController();
    cities.estimate(city, request.signal).then(
      (bytes) => setEstimate({ status: 'known', bytes }),
      (error: unknown) => {
        if (!request.signal.aborted) setEstimate({ status: 'failed', failure: outageOf(error) });
      },
    );
    return () => request.abort();
  }, [cities, city, asking]);

  return [estimate, () => setEstimate({ status: 'asking' })];
}
