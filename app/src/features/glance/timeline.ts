import { i18n } from '../language/i18n.ts';
import type { Frame, NearestSnapshot } from './snapshot.ts';

export const STALE_AFTER_MS = 15 * 60_000;

interface Result extends Pick<Frame, 'distance' | 'title' | 'detail' | 'spoken'> {
  /** What keeps the user from the table at a time. */
  obstaclesAt?: (time: number) => string[];
  /** When that next changes. */
  changesAt?: number;
}

/**
 * A result as it ages. Its age is given as a time of day, since nothing can make a widget or a
 * control redraw on time, and "5 min ago" would turn false while it waited.
 */
export function timelineOf(foundAt: number, result: Result): NearestSnapshot['frames'] {
  const { obstaclesAt, changesAt = Infinity, ...words } = result;
  const staleAt = foundAt + STALE_AFTER_MS;
  const time = i18n.date(new Date(foundAt), { hour: 'numeric', minute: '2-digit' });
  const day = i18n.date(new Date(foundAt), { day: 'numeric', month: 'short' });

  function frame(from: number, warnings: string[], age: string): Frame {
    return {
      ...words,
      from,
      mark: warnings.length > 0 ? 'warning' : words.distance ? 'tick' : 'none',
      status: [...warnings, age].join(' · '),
      // A parent in a hurry may not listen to the end.
      spoken: [...warnings.map((warning) => `${warning}.`), words.spoken, `${age}.`].join(' '),
    };
  }
  const fresh = (from: number) =>
    frame(from, obstaclesAt?.(from) ?? [], i18n.t('As of {time}', { time }));

  return [
    fresh(foundAt),
    ...(changesAt < staleAt ? [fresh(changesAt)] : []),
    frame(staleAt, [i18n.t('Out of date')], i18n.t('As of {day}, {time}', { day, time })),
  ];
}
