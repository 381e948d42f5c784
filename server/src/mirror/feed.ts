import { text } from 'node:stream/consumers';
import { z } from 'zod';
import { download } from '../upstream/download.ts';
import type { Mirror } from './mirror.ts';
import { MOST_XML_BYTES, readOsmXml } from './osm-xml.ts';

export interface FeedState {
  sequence: number;
  /** Of the newest object in the diff. It can go backwards: only the sequence orders diffs. */
  time: number;
}

/** A state file takes about 100 bytes. */
export const MOST_STATE_BYTES = 64_000;

export function parseState(file: string): FeedState {
  // The line's end shows that the number is not cut short.
  const [, sequence] = /^sequenceNumber=(\d{1,9})\r?\n/m.exec(file) ?? [];
  const [, timestamp] = /^timestamp=(\S+)/m.exec(file) ?? [];
  const time = z.iso.datetime().safeParse(timestamp?.replaceAll('\\:', ':')).data;
  if (!sequence || !time) throw new Error('A state file lacks its sequence number or timestamp');
  return { sequence: Number(sequence), time: Date.parse(time) };
}

export async function fetchHead(mirror: Mirror): Promise<FeedState> {
  return parseState(await text(fetchFile(mirror, 'state.txt', MOST_STATE_BYTES)));
}

export async function fetchState(mirror: Mirror, sequence: number): Promise<FeedState> {
  const name = `${pathOf(sequence)}.state.txt`;
  const state = parseState(await text(fetchFile(mirror, name, MOST_STATE_BYTES)));
  if (state.sequence !== sequence) throw new Error(`${name} describes diff ${state.sequence}`);
  return state;
}

export function fetchDiff(mirror: Mirror, sequence: number) {
  return readOsmXml(fetchFile(mirror, `${pathOf(sequence)}.osc.gz`, MOST_XML_BYTES), 'osmChange');
}

/** 6205195 is `006/205/195`. */
function pathOf(sequence: number): string {
  return String(sequence)
    .padStart(9, '0')
    .replace(/(...)(...)/, '$1/$2/');
}

function fetchFile({ settings, signal }: Mirror, name: string, maxBytes: number) {
  const { replicationUrl, contact } = settings;
  return download(`${replicationUrl}/${name}`, { contact, maxBytes, silenceMs: 20_000, signal });
}
