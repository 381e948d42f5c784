import { partRefsOf, refOfElement } from '@changing-table/core/element-refs';
import { boxHolds } from '@changing-table/core/geo';
import { osmTypeSchema, type OsmType, type TableRef } from '@changing-table/core/osm';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Faults } from './faults.ts';
import type { History, Version } from './history.ts';
import { inOsmOrder, partsOf, toJson, type View } from './parts.ts';

const LONGEST_URL = 8190;
const LARGEST_BOX = 0.25;

/** The editing API's reads, which need no account. */
export function serveReads(app: FastifyInstance, history: History, faults: Faults): void {
  const currentView = () => history.view(faults.lagMs.api);

  function serveObject(type: OsmType, ending: string, read: Read) {
    app.get<{ Params: { id: string } }>(
      `/api/0.6/${type}/:id(^\\d+)${ending}`,
      (request, reply) => {
        const view = currentView();
        const object = view.latest(`${type}/${Number(request.params.id)}`);
        return send(reply, object ? read(object, view) : 404);
      },
    );
  }

  for (const type of osmTypeSchema.options) {
    serveObject(type, '.json', (object) => (object.visible ? [object] : 410));
    serveObject(type, '/history.json', (object, view) => view.versions(refOfElement(object)));
    serveObject(type, '/relations.json', (object, view) => parents('relation', [object], view));
    if (type === 'node') {
      serveObject(type, '/ways.json', (node, view) => parents('way', [node], view));
    } else {
      serveObject(type, '/full.json', (object, view) =>
        object.visible ? [object, ...partsOf(object, view)] : 410,
      );
    }

    app.get<{ Params: { id: string; version: string } }>(
      `/api/0.6/${type}/:id(^\\d+)/:version(^\\d+).json`,
      ({ params }, reply) =>
        send(reply, pick(type, [`${params.id}v${params.version}`], currentView())),
    );

    app.get<WithQuery>(`/api/0.6/${type}s.json`, ({ url, query }, reply) => {
      const list = query[`${type}s`] ?? '';
      if (url.length > LONGEST_URL) return send(reply, 414);
      if (!/^\d+(v\d+)?(,\d+(v\d+)?)*$/.test(list)) return send(reply, 400);
      return send(reply, pick(type, list.split(','), currentView()));
    });
  }

  app.get<WithQuery>('/api/0.6/map.json', ({ query }, reply) => {
    const edges = (query.bbox ?? '').split(',').map(Number);
    const [minlon = NaN, minlat = NaN, maxlon = NaN, maxlat = NaN] = edges;
    const isOnEarth = minlat >= -90 && maxlat <= 90 && minlon >= -180 && maxlon <= 180;
    if (!(isOnEarth && minlat <= maxlat && minlon <= maxlon)) {
      return reply.code(400).send('The latitudes must be between -90 and 90');
    }
    if ((maxlat - minlat) * (maxlon - minlon) > LARGEST_BOX) {
      return reply.code(400).send(`The maximum bbox size is ${LARGEST_BOX}`);
    }
    const view = currentView();
    const nodes = view
      .all()
      .filter((one) => one.type === 'node')
      .filter((node) => node.visible && boxHolds([minlat, minlon, maxlat, maxlon], node));
    const ways = parents('way', nodes, view);
    const drawn = [...nodes, ...ways, ...ways.flatMap((way) => partsOf(way, view))];
    const bounds = { minlat, minlon, maxlat, maxlon };
    return send(reply, [...drawn, ...parents('relation', drawn, view)], { bounds });
  });
}

/** Elements, or the status of a refusal. */
type Answer = Version[] | number;
type Read = (object: Version, view: View) => Answer;
type WithQuery = { Querystring: Record<string, string | undefined> };

function send(reply: FastifyReply, answer: Answer, extra = {}) {
  if (typeof answer === 'number') return reply.code(answer).send();
  const elements = inOsmOrder(new Set(answer)).map(toJson);
  return reply.send({ version: '0.6', generator: 'stand-in', ...extra, elements });
}

/** Each name is an id, or an id and a version: `3v4`. One unknown name fails them all. */
function pick(type: OsmType, names: string[], view: View): Answer {
  const found = names.flatMap((name) => {
    const [id = 0, wanted] = name.split('v').map(Number);
    const known = view.versions(`${type}/${id}`);
    return known.findLast(({ version }) => version === (wanted ?? version)) ?? [];
  });
  return found.length === names.length ? found : 404;
}

function parents(type: OsmType, children: Version[], view: View): Version[] {
  const refs = new Set<TableRef>(children.map(refOfElement));
  return view
    .all()
    .filter((one) => one.type === type && partRefsOf(one).some((ref) => refs.has(ref)));
}
