import { useStore } from 'zustand';
import { distanceText } from '../../features/language/measures.ts';
import { useFeatures } from './features.ts';

export function useDistanceText(): (distanceM: number) => string {
  const units = useStore(useFeatures().language.store, (state) => state.units);
  return (distanceM) => distanceText(distanceM, units);
}
