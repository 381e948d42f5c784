import type { OsmElement, OsmType } from '@changing-table/core/osm';
import { SaxesParser } from 'saxes';
import { readText } from './read-text.ts';

/** A real minute inflates to about 1 MB, and the largest that has been reported to about 30. */
export const MOST_XML_BYTES = 2e9;
/** A relation with the 32,000 members that OpenStreetMap allows takes about 2 MB. */
export const MOST_OBJECT_BYTES = 16e6;

/**
 * Reads a diff or a map file, gzipped or not, a few objects at a time. It ends without an error
 * only if the file is whole. A deleted object has no tags, and a deleted node's position is NaN.
 */
export async function* readOsmXml(
  source: AsyncIterable<Uint8Array>,
  root: 'osmChange' | 'osm',
  mostBytes = MOST_XML_BYTES,
): AsyncGenerator<OsmElement[]> {
  const batch: OsmElement[] = [];
  const read = { inAll: 0, inObject: 0 };
  const parser = createParser(root, (element) => {
    batch.push(element);
    read.inObject = 0;
  });

  for await (const chunk of readText(source)) {
    if ((read.inAll += chunk.length) > mostBytes) {
      throw new Error(`It is larger than the limit of ${mostBytes / 1e6} MB`);
    }
    if ((read.inObject += chunk.length) > MOST_OBJECT_BYTES) {
      throw new Error(`One object is larger than the limit of ${MOST_OBJECT_BYTES / 1e6} MB`);
    }
    parser.write(chunk);
    yield batch.splice(0);
  }
  parser.close();
}

function createParser(root: string, take: (element: OsmElement) => void) {
  const parser = new SaxesParser();
  let hasRoot = false;
  let deleting = false;
  let element: OsmElement | undefined;
  let deleted = false;

  parser.on('error', (error) => {
    throw new Error(`It is cut short or not XML (${error.message})`);
  });
  parser.on('opentag', ({ name, attributes }) => {
    if (!hasRoot && name !== root) throw new Error(`It begins with <${name}>, not <${root}>`);
    hasRoot = true;
    if (name === 'tag') {
      if (element && !deleted) element.tags[attributes.k ?? ''] = attributes.v ?? '';
    } else if (name === 'nd') {
      if (element?.type === 'way') element.nodes.push(Number(attributes.ref));
    } else if (name === 'member' && element?.type === 'relation') {
      const { type = '', ref, role = '' } = attributes;
      if (!isOsmType(type)) throw new Error(`relation/${element.id} has a member of no known type`);
      element.members.push({ type, ref: Number(ref), role });
    } else if (isOsmType(name)) {
      deleted = deleting || attributes.visible === 'false';
      element = startElement(name, attributes, deleted);
    } else if (name === 'delete') {
      deleting = true;
    } else if (name === 'remark' || name === 'error') {
      throw new Error(`Its <${name}> says that it is incomplete`);
    }
  });
  parser.on('closetag', ({ name }) => {
    if (name === 'delete') deleting = false;
    if (name !== element?.type) return;
    take(element);
    element = undefined;
  });
  return parser;
}

function isOsmType(name: string): name is OsmType {
  return name === 'node' || name === 'way' || name === 'relation';
}

function startElement(
  type: OsmType,
  attributes: Record<string, string>,
  deleted: boolean,
): OsmElement {
  const [id, version] = [Number(attributes.id), Number(attributes.version)];
  if (!(Number.isSafeInteger(id) && id > 0)) throw new Error(`A ${type} has no valid id`);
  if (!(Number.isSafeInteger(version) && version > 0)) {
    throw new Error(`${type}/${id} has no valid version`);
  }
  const timestamp = attributes.timestamp ?? '';
  if (type === 'way') return { type, id, version, timestamp, tags: {}, nodes: [] };
  if (type === 'relation') return { type, id, version, timestamp, tags: {}, members: [] };
  const lat = deleted ? NaN : Number(attributes.lat || NaN);
  const lon = deleted ? NaN : Number(attributes.lon || NaN);
  return { type, id, version, timestamp, tags: {}, lat, lon };
}
