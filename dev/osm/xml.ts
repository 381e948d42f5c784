import type { Version } from './history.ts';
import { inOsmOrder } from './parts.ts';

/** The planet's feed gives a deleted node's last position; other producers leave it out. */
export function toOsmChange(versions: Version[], deletesKeepPosition = true): string {
  const entries = inOsmOrder(versions).map((version) => {
    const action = !version.visible ? 'delete' : version.version === 1 ? 'create' : 'modify';
    return element(action, {}, [toXml(version, version.visible || deletesKeepPosition)]);
  });
  return document('osmChange', entries);
}

/** A map file, as `osmium cat -f osm` writes one. */
export function toOsmFile(versions: Version[]): string {
  const entries = inOsmOrder(versions).map((version) =>
    toXml(version, true, { visible: String(version.visible) }),
  );
  return document('osm', entries);
}

function toXml(object: Version, withPosition: boolean, more = {}): string {
  const { type, id, version, timestamp, uid, user, changeset } = object;
  const position = type === 'node' && withPosition && { lat: object.lat, lon: object.lon };
  return element(type, { id, version, timestamp, uid, user, changeset, ...position, ...more }, [
    ...(type === 'way' ? object.nodes.map((ref) => element('nd', { ref })) : []),
    ...(type === 'relation' ? object.members.map((member) => element('member', member)) : []),
    ...Object.entries(object.tags).map(([k, v]) => element('tag', { k, v })),
  ]);
}

function document(root: string, entries: string[]): string {
  const body = element(root, { version: '0.6', generator: 'stand-in' }, entries);
  return `<?xml version='1.0' encoding='UTF-8'?>\n${body}`;
}

function element(name: string, values: Record<string, string | number>, children: string[] = []) {
  const attributes = Object.entries(values).map(([key, value]) => {
    const text = String(value).replace(/[&<>"\t\n\r]/g, (sign) => `&#${sign.charCodeAt(0)};`);
    return ` ${key}="${text}"`;
  });
  const opening = `<${name}${attributes.join('')}`;
  return children.length > 0 ? `${opening}>\n${children.join('')}</${name}>\n` : `${opening}/>\n`;
}
