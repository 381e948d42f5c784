import { colourOf, type View } from '@changing-table/core/colour';
import { bearing } from '@changing-table/core/geo';
import type { Found } from '@changing-table/core/nearest';
import { refOf } from '@changing-table/core/osm';
import type { Fix } from '../../services.ts';
import { i18n } from '../language/i18n.ts';
import { titleOf } from '../language/kinds.ts';
import { directionText, distanceText, type Units } from '../language/measures.ts';
import { colourText, roomsText } from '../language/rooms.ts';
import { lockNote } from '../language/visit.ts';
import { qualityOf } from '../location/fix-quality.ts';
import { appLink } from './app-link.ts';
import type { NearestSnapshot } from './snapshot.ts';
import { timelineOf } from './timeline.ts';

export interface Circumstances {
  fix: Fix;
  view: View;
  units: Units;
  /** Turns a true time into what the device's clock will read then. */
  deviceTime: (time: number) => number;
}

export function foundSnapshot(lead: Found, circumstances: Circumstances): NearestSnapshot {
  const { table, opening, locked } = lead;
  const { fix, view, units, deviceTime } = circumstances;
  const colour = colourOf(table.room, view);
  const margin = qualityOf(fix, fix.takenAt) === 'vague' ? fix.accuracyM : null;
  const words = {
    name: titleOf(table),
    distance:
      distanceText(lead.distanceM, units) + (margin ? ` ± ${distanceText(margin, units)}` : ''),
    direction: directionText(bearing(fix, table)),
    room: roomsText(table),
    reach: colourText(colour, view),
  };

  const lock = lockNote(table.lock, locked);
  const change = opening.state === 'unknown' ? null : opening.change;
  const changesAt = change ? deviceTime(change.at) : Infinity;
  const isClosedAt = (time: number) => opening.state === (time < changesAt ? 'closed' : 'open');

  return {
    state: 'found',
    tableRef: refOf(table),
    name: words.name,
    distanceM: Math.round(lead.distanceM),
    colour,
    computedAt: new Date(fix.takenAt).toISOString(),
    link: appLink(`table/${refOf(table)}`),
    frames: timelineOf(fix.takenAt, {
      distance: words.distance,
      title: words.name,
      detail: `${words.reach} · ${words.room}`,
      spoken: i18n.t(
        'The nearest changing table is at {name}, {distance} {direction}. {room}. {reach}.',
        words,
      ),
      changesAt,
      obstaclesAt: (time) => [
        ...(isClosedAt(time) ? [i18n.t('Closed')] : []),
        ...(lock?.warns ? [lock.text] : []),
      ],
    }),
  };
}

export function noneNearbySnapshot(fix: Fix): NearestSnapshot {
  const title = i18n.t('No reachable table within 50 km.');
  const detail = i18n.t('Tap to look again.');
  const frames = timelineOf(fix.takenAt, { distance: null, title, detail, spoken: title });
  return withoutTable('noneNearby', fix.takenAt, frames);
}

export function noLocationSnapshot(): NearestSnapshot {
  return notice('noLocation', i18n.t('No location'), i18n.t('Open the app to turn on location.'));
}

export function notReadySnapshot(): NearestSnapshot {
  return notice('notReady', i18n.t('Not ready yet'), i18n.t('Open the app to load the tables.'));
}

function notice(state: NearestSnapshot['state'], title: string, detail: string) {
  return withoutTable(state, Date.now(), [
    { from: 0, mark: 'none', distance: null, title, detail, status: '', spoken: detail },
  ]);
}

function withoutTable(
  state: NearestSnapshot['state'],
  time: number,
  frames: NearestSnapshot['frames'],
): NearestSnapshot {
  const computedAt = new Date(time).toISOString();
  const noTable = { tableRef: null, name: null, distanceM: null, colour: null };
  return { state, ...noTable, computedAt, link: appLink('nearest'), frames };
}
