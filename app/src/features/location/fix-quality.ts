import type { Fix } from '../../services.ts';

const STALE_AFTER_MS = 2 * 60_000;
const VAGUE_BEYOND_M = 100;

export function qualityOf(fix: Fix, now: number): 'good' | 'stale' | 'vague' {
  if (now - fix.takenAt > STALE_AFTER_MS) return 'stale';
  return (fix.accuracyM ?? 0) > VAGUE_BEYOND_M ? 'vague' : 'good';
}
