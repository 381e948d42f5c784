import { ROOM_CHOICES, type RoomChoice } from '@changing-table/core/questions/room-choice';
import type { Table, Wheelchair } from '@changing-table/core/table';
import { i18n } from '../../features/language/i18n.ts';
import { roomsText, spotText } from '../../features/language/rooms.ts';
import type { Option } from '../../ui/Choice.tsx';

export function roomChoiceText(choice: RoomChoice): string {
  return choice === 'both' ? i18n.t("Both women's and men's") : spotText(choice);
}

export function roomOptions(): Option<RoomChoice>[] {
  return ROOM_CHOICES.map((value) => ({ value, label: roomChoiceText(value) }));
}

export function goneOption(): Option<'gone'> {
  return { value: 'gone', label: i18n.t('Not here any more'), apart: true };
}

export function wheelchairOptions(): Option<Wheelchair>[] {
  return [
    { value: 'yes', label: i18n.t('Yes') },
    { value: 'limited', label: i18n.t('Limited') },
    { value: 'no', label: i18n.t('No') },
  ];
}

export function limitedText(): string {
  return i18n.t(
    '“Limited” means one small step of up to 7 cm, help needed, or not every room reachable.',
  );
}

export function recordedText(table: Table): string | undefined {
  if (table.room === 'unknown') return undefined;
  return i18n.t('Recorded so far: {rooms}', { rooms: roomsText(table) });
}

export function publishedText(): string {
  return i18n.t('Published on OpenStreetMap under your user name.');
}
