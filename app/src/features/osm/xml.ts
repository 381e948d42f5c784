import { osmTypeSchema, type OsmElement, type Tags } from '@changing-table/core/osm';
import { DOMImplementation, DOMParser, XMLSerializer } from '@xmldom/xmldom';
import { z } from 'zod';

type Attributes = Record<string, string | number>;
type Child = [name: string, attributes: Attributes];

const positive = z.coerce.number().int().positive();
const writtenSchema = z.object({ id: positive, version: positive });
export type Written = z.infer<typeof writtenSchema>;

export function changesetXml(tags: Tags): string {
  return osmXml(['changeset', {}], tagsOf(tags));
}

/** A write replaces the whole object, so every tag, node and member goes back. */
export function elementXml(element: OsmElement, changeset: number): string {
  const { type, id, version, tags } = element;
  const attributes = {
    ...(id > 0 && { id, version }),
    changeset,
    ...(type === 'node' && { lat: element.lat.toFixed(7), lon: element.lon.toFixed(7) }),
  };
  return osmXml(
    [type, attributes],
    [
      ...(type === 'way' ? element.nodes.map((ref): Child => ['nd', { ref }]) : []),
      ...(type === 'relation' ? element.members.map((member): Child => ['member', member]) : []),
      ...tagsOf(tags),
    ],
  );
}

/** The objects in a changeset's download. */
export function readOsmChange(xml: string): Written[] {
  const errorHandler = (_level: string, message: unknown) => {
    throw new SyntaxError(String(message));
  };
  const root = new DOMParser({ errorHandler }).parseFromString(xml, 'text/xml').documentElement;
  if (root.tagName !== 'osmChange') throw new SyntaxError('This is not an osmChange document.');
  return osmTypeSchema.options
    .flatMap((type) => Array.from(root.getElementsByTagName(type)))
    .map((one) => ({ id: one.getAttribute('id'), version: one.getAttribute('version') }))
    .map((written) => writtenSchema.parse(written));
}

function tagsOf(tags: Tags): Child[] {
  return Object.entries(tags).map(([k, v]) => ['tag', { k, v }]);
}

function osmXml(parent: Child, children: Child[]): string {
  const document = new DOMImplementation().createDocument(null, 'osm');
  const append = (to: Element, [name, attributes]: Child) => {
    const element = to.appendChild(document.createElement(name));
    for (const [key, value] of Object.entries(attributes)) element.setAttribute(key, String(value));
    return element;
  };
  const element = append(document.documentElement, parent);
  for (const child of children) append(element, child);
  return new XMLSerializer().serializeToString(document);
}
