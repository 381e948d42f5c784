import { createContext, use } from 'react';
import type { Features } from '../../features/open-features.ts';

export const FeaturesContext = createContext<Features | null>(null);

export function useFeatures(): Features {
  const features = use(FeaturesContext);
  if (!features) throw new Error('A screen was rendered outside the app.');
  return features;
}
