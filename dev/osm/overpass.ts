import type { Point } from '@changing-table/core/geo';
import { centreOf } from '@changing-table/core/centre';
import type { FastifyInstance } from 'fastify';
import type { Faults } from './faults.ts';
import type { History, Version } from './history.ts';
import { inOsmOrder, partsOf, toJson, type View } from './parts.ts';

const QUERY =
  /^\[out:(json|csv\(::type,::id,::version,::lat,::lon,::count\))\]\[timeout:\d+\];\((.+);\);out center meta;out count;$/;

type Selector = (version: Version) => boolean;
type WithData = { data?: string } | undefined;

export function errorPage(message: string): string {
  return `<html><body><p><strong>Error</strong>: ${message} </p></body></html>`;
}

/** Overpass, for unions of selections by tag or by id. Any other query is a parse error. */
export function serveOverpass(app: FastifyInstance, history: History, faults: Faults): void {
  app.route<{ Body: WithData; Querystring: WithData }>({
    method: ['GET', 'POST'],
    url: '/api/interpreter',
    handler({ headers, body, query }, reply) {
      if (/^(node|undici|curl\/.*|)$/.test(headers['user-agent'] ?? '')) {
        return reply.code(406).send();
      }
      const [, format, union = ''] = QUERY.exec(body?.data ?? query?.data ?? '') ?? [];
      const selectors = union.split(';').map(selectorOf);
      if (!selectors.every((selector) => selector !== null)) {
        return reply.code(400).type('text/html').send(errorPage('line 1: parse error'));
      }

      const view = history.view(faults.lagMs.overpass);
      const found = inOsmOrder(
        view.all().filter((one) => one.visible && selectors.some((selects) => selects(one))),
      );
      return format === 'json'
        ? reply.send(asJson(found, view))
        : reply.type('text/csv').send(asManifest(found, view));
    },
  });
}

function selectorOf(statement: string): Selector | null {
  const [, key, value] = /^nwr\["([^"]+)"="([^"]+)"\]$/.exec(statement) ?? [];
  if (key) return ({ tags }) => tags[key] === value;
  const [, wanted, list] = /^(node|way|relation)\(id:(\d+(?:,\d+)*)\)$/.exec(statement) ?? [];
  if (!list) return null;
  const ids = new Set(list.split(',').map(Number));
  return ({ type, id }) => type === wanted && ids.has(id);
}

/** A relation whose members are all relations has none. */
export function positionOf(version: Version, view: View): Point | null {
  if (version.type === 'node') return { lat: version.lat, lon: version.lon };
  return centreOf(partsOf(version, view).filter((part) => part.type === 'node'));
}

function asJson(found: Version[], view: View) {
  const elements = found.map((one) => {
    const center = one.type !== 'node' && positionOf(one, view);
    return center ? { ...toJson(one), center } : toJson(one);
  });
  const count = (wanted: string) => String(found.filter(({ type }) => type === wanted).length);
  const tags = {
    nodes: count('node'),
    ways: count('way'),
    relations: count('relation'),
    total: String(found.length),
  };
  return {
    version: 0.6,
    generator: 'stand-in',
    osm3s: { timestamp_osm_base: view.timestamp },
    elements: [...elements, { type: 'count', id: 0, tags }],
  };
}

function asManifest(found: Version[], view: View): string {
  const rows = found.map((one) => {
    const position = positionOf(one, view);
    return [one.type, one.id, one.version, position?.lat.toFixed(7), position?.lon.toFixed(7), ''];
  });
  const header = ['@type', '@id', '@version', '@lat', '@lon', '@count'];
  const count = ['count', 0, '', '', '', found.length];
  return [header, ...rows, count].map((fields) => `${fields.join('\t')}\n`).join('');
}
