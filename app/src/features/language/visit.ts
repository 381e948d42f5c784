import type { Opening } from '@changing-table/core/hours/opening';
import { DAY_MS, MINUTE_MS } from '@changing-table/core/hours/wall-clock';
import type { Found } from '@changing-table/core/nearest';
import type { Table } from '@changing-table/core/table';
import { i18n } from './i18n.ts';

export interface Note {
  text: string;
  /** It may keep the parent out. */
  warns?: boolean;
}

const CLOSING_SOON_MINUTES = 30;

/** What decides a visit besides the room, the weightiest first. */
export function visitNotes({ table, opening, locked }: Found, now: number): Note[] {
  const plain = [
    table.customersOnly && i18n.t('Customers only'),
    table.fee && feeText(table.fee),
    floorText(table.floor),
    table.makeshift && i18n.t('Makeshift surface'),
  ];
  return [
    hoursNote(opening, now),
    lockNote(table.lock, locked),
    ...plain.map((text) => (text ? { text } : null)),
  ].filter((note) => note !== null);
}

export function hoursNote(opening: Opening, now: number): Note | null {
  if (opening.state === 'unknown') return null;
  const { state, change } = opening;
  if (!change)
    return state === 'open'
      ? { text: i18n.t('Open now') }
      : { text: i18n.t('Closed'), warns: true };

  const { at, timeZone, daysAhead } = change;
  const time = i18n.date(new Date(at), {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  const day = () => i18n.date(new Date(at), { timeZone, weekday: 'short' });
  if (state === 'closed') {
    const text =
      daysAhead === 0
        ? i18n.t('Opens {time}', { time })
        : i18n.t('Opens {day} {time}', { day: day(), time });
    return { text, warns: true };
  }

  const minutes = Math.max(1, Math.ceil((at - now) / MINUTE_MS));
  if (minutes <= CLOSING_SOON_MINUTES) {
    return { text: i18n.t('Closes in {minutes} min', { minutes }), warns: true };
  }
  return at - now < DAY_MS
    ? { text: i18n.t('Open until {time}', { time }) }
    : { text: i18n.t('Open until {day} {time}', { day: day(), time }) };
}

export function lockNote(lock: Table['lock'], locked: boolean): Note | null {
  if (!lock) return null;
  if (!locked) return { text: i18n.t('Opens with your key') };
  return { text: lock === 'permit' ? i18n.t('Permit needed') : i18n.t('Key needed'), warns: true };
}

export function feeText(fee: NonNullable<Table['fee']>): string {
  if (typeof fee === 'string') return i18n.t('Fee {price}', { price: fee });
  return fee ? i18n.t('Fee') : i18n.t('No fee');
}

export function floorText(floor: Table['floor']): string | null {
  // A hyphen after a digit is a range, as in 0-2.
  return (
    floor &&
    i18n.t('Floor {floor}', { floor: floor.replace(/(^|\D)-/g, '$1−').replace(/;\s*/g, ', ') })
  );
}
