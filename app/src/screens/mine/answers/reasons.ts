import type { Conflict } from '@changing-table/core/edits/conflict';
import type { Wheelchair } from '@changing-table/core/table';
import { readTable } from '@changing-table/core/tags/read-table';
import type { Answer } from '../../../features/answers/answer.ts';
import type { OutboxPause } from '../../../features/answers/outbox.ts';
import { i18n } from '../../../features/language/i18n.ts';
import { roomsText, spotText } from '../../../features/language/rooms.ts';
import { roomChoiceText } from '../../answer/words.ts';

export function summaryOf(answer: Answer): string {
  if (answer.undoes) return i18n.t('Undoes “{answer}”', { answer: saidText(answer) });
  return answer.edit.action === 'delete' ? i18n.t('Removes a duplicate') : saidText(answer);
}

function saidText(answer: Answer): string {
  switch (answer.kind) {
    case 'room':
      return roomChoiceText(answer.value);
    case 'anotherRoom':
      return i18n.t('Also: {room}', { room: roomChoiceText(answer.value) });
    case 'goneFromRoom':
      return i18n.t('No longer: {room}', { room: spotText(answer.value) });
    case 'gone':
      return i18n.t('Not here any more');
    case 'wheelchair':
      return wheelchairText(answer.value);
    case 'add':
      return i18n.t('Added: {room}', { room: roomChoiceText(answer.value.room) });
  }
}

function wheelchairText(access: Wheelchair | null): string {
  const words = { yes: i18n.t('yes'), limited: i18n.t('limited'), no: i18n.t('no') };
  return i18n.t('Wheelchair: {access}', {
    access: access ? words[access] : i18n.t('not recorded'),
  });
}

export function conflictText(conflict: Conflict, { kind, edit, known }: Answer): string {
  if (conflict === 'same') return i18n.t('Someone gave the same answer first.');
  if (conflict === 'deleted') return i18n.t('This place has been deleted from OpenStreetMap.');
  if (edit.action === 'delete') return i18n.t('Someone has edited this place since, so it stays.');
  if (conflict === 'moved') return i18n.t('This place has been moved on OpenStreetMap.');

  const table = known && readTable(known);
  if (!table) return i18n.t('Someone changed this first. OpenStreetMap lists no table here now.');
  return i18n.t('Someone changed this first. OpenStreetMap now has “{value}”.', {
    value:
      kind === 'wheelchair'
        ? wheelchairText(table.wheelchair)
        : (table.room === 'unknown' && table.roomText) || roomsText(table),
  });
}

export function pauseText(pause: OutboxPause): string {
  return {
    offline: i18n.t('No connection to OpenStreetMap. Your answers will be sent when it is back.'),
    busy: i18n.t('OpenStreetMap is busy. Your answers will be sent later.'),
    maintenance: i18n.t('OpenStreetMap is down for maintenance. Your answers will be sent later.'),
    rateLimited: i18n.t('OpenStreetMap asked for a pause. Your answers will be sent later.'),
    unauthorised: i18n.t('Sign in to send your answers.'),
    terms: i18n.t('To send your answers, accept the contributor terms on OpenStreetMap.'),
    blocked: i18n.t('OpenStreetMap has blocked this account. Its website says why.'),
    forbidden: i18n.t('OpenStreetMap does not let this account edit. Its website says why.'),
    storage: i18n.t('Sending has paused, because this device could not store its progress.'),
  }[pause];
}
