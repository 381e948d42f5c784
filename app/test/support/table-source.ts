import { boxHolds } from '@changing-table/core/geo';
import { refOf, type OsmKey } from '@changing-table/core/osm';
import type { Table } from '@changing-table/core/table';
import { bboxSchema } from '@changing-table/core/wire/bbox';
import { pack } from '@changing-table/core/wire/pack';
import type { FetchOptions } from '../../src/services.ts';

type Fault = (
  request: { path: string; body: string } & FetchOptions,
) => Response | Promise<Response> | undefined;

/** The server's three table routes without sockets, so that tests can run on a fake clock. */
export function tableSource(tables: Table[] = []) {
  const rows = new Map(tables.map((table) => [refOf(table), table]));
  const changed = new Map<string, OsmKey>();

  function bodyOf({ pathname, searchParams }: URL) {
    const all = [...rows.values()];
    if (pathname === '/tables') {
      const box = bboxSchema.parse(searchParams.get('bbox'));
      return JSON.stringify(all.filter((table) => boxHolds(box, table)));
    }
    const packed = (kind, tables, removed?) =>
      [...pack({ ...source, kind, tables, removed })].join('');
    if (pathname === '/world') return packed('world', all);
    const daysAway = (Date.parse(source.asOf) - Date.parse(pathname.slice(-10))) / 86_400_000;
    if (daysAway > 30) return packed('start-over', []);
    return packed(
      'changes',
      all.filter((table) => changed.has(refOf(table))),
      [...changed.values()].filter((key) => !rows.has(refOf(key))),
    );
  }

  const source = {
    epoch: 'first',
    asOf: '2027-01-07T10:00:00Z',
    requests: [] as string[],
    fault: undefined as Fault | undefined,
    put(table: Table) {
      rows.set(refOf(table), table);
      changed.set(refOf(table), table);
    },
    remove(table: Table) {
      rows.delete(refOf(table));
      changed.set(refOf(table), table);
    },
    fetch: async (address: string, options?: FetchOptions) => {
      options?.signal?.throwIfAborted();
      const url = new URL(address);
      const [path, body] = [url.pathname + url.search, bodyOf(url)];
      source.requests.push(path);
      return source.fault?.({ ...options, path, body }) ?? new Response(body);
    },
  };
  return source;
}

/** A line on which nothing comes back. */
export const silence = ({ signal }: FetchOptions) =>
  new Promise<Response>((_, reject) => signal?.addEventListener('abort', reject));

export const noConnection = () => Promise.reject(new TypeError('Failed to fetch'));
