import { gunzipSync, gzipSync } from 'node:zlib';
import type { Fault } from './faults.ts';
import { errorPage } from './overpass.ts';

type KnownFaults = Record<string, [pattern: RegExp, fault: Fault]>;

const firstHalf = (body: Buffer) => body.subarray(0, body.length / 2);

const page = (status: number, message: string): Fault => ({
  status,
  headers: { 'content-type': 'text/html' },
  body: errorPage(message),
});

/** Overpass stops before the count. JSON then gains a remark, and CSV just ends. */
const stopEarly = (remark: string): Fault => ({
  rewrite(body) {
    const reply = String(body);
    if (reply.startsWith('@type')) return reply.replace(/count.*\n/, '');
    const { elements, ...head } = JSON.parse(reply);
    return JSON.stringify({ ...head, elements: elements.slice(0, -2), remark });
  },
});

/** How each real service is known to fail, ready for `faults.inject(...fault)`. */
export const OVERPASS_FAULTS = {
  'a timeout remark': [/interpreter/, stopEarly('runtime error: Query timed out')],
  'a memory remark': [/interpreter/, stopEarly('runtime error: Query ran out of memory')],
  'an error page with status 200': [/interpreter/, page(200, 'runtime error: open64: 2')],
  'status 400': [/interpreter/, page(400, 'line 1: parse error')],
  'status 406': [/interpreter/, { status: 406 }],
  'status 429': [/interpreter/, page(429, 'runtime error: rate_limited')],
  'status 504': [/interpreter/, page(504, 'runtime error: too busy')],
  'a dropped connection': [/interpreter/, { drop: 'before' }],
  'a connection dropped in mid-reply': [/interpreter/, { drop: 'mid-body' }],
  'half a reply': [/interpreter/, { rewrite: firstHalf }],
} satisfies KnownFaults;

export const FEED_FAULTS = {
  'a missing diff': [/osc\.gz/, { status: 404, body: '<Error><Code>NoSuchKey</Code></Error>' }],
  'half a state file': [/state\.txt/, { rewrite: firstHalf }],
  'half a gzip file': [/osc\.gz/, { rewrite: firstHalf }],
  'a gzip file without its checksum': [/osc\.gz/, { rewrite: (body) => body.subarray(0, -8) }],
  'a whole gzip file of unfinished XML': [
    /osc\.gz/,
    { rewrite: (body) => gzipSync(gunzipSync(body).subarray(0, -'</osmChange>\n'.length)) },
  ],
  'an empty diff file': [/osc\.gz/, { status: 200 }],
  'a web page in place of a diff': [/osc\.gz/, page(200, 'down for maintenance')],
  'a connection dropped in mid-diff': [/osc\.gz/, { drop: 'mid-body' }],
} satisfies KnownFaults;

export const API_FAULTS = {
  'status 404': [/full\.json/, { status: 404 }],
  'status 410': [/full\.json/, { status: 410 }],
  'status 509': [/full\.json/, { status: 509, headers: { 'retry-after': '1' } }],
  'an error among the elements': [
    /full\.json/,
    { rewrite: (body) => String(body).replace(/]}$/, ',{"error":"lost the database"}]}') },
  ],
  'half an outline': [/full\.json/, { rewrite: firstHalf }],
} satisfies KnownFaults;
