import { osmTypeSchema } from '@changing-table/core/osm';
import { lengthOf } from '@changing-table/core/search/text';
import { SaxesParser } from 'saxes';
import { z } from 'zod';
import { Refusal } from './refusal.ts';

const whole = z.coerce.number().int();
const text = z
  .string()
  .refine((one) => lengthOf(one) <= 255, 'is too long (maximum is 255 characters)');

const bodySchema = z.object({
  id: whole.optional(),
  version: whole.optional(),
  changeset: whole.optional(),
  lat: z.coerce.number().min(-90).max(90).optional(),
  lon: z.coerce.number().min(-180).max(180).optional(),
  nd: z.array(z.object({ ref: whole })).transform((nodes) => nodes.map(({ ref }) => ref)),
  member: z.array(z.object({ type: osmTypeSchema, ref: whole, role: text.default('') })),
  tag: z
    .array(z.object({ k: text.min(1), v: text }))
    .refine((tags) => new Set(tags.map(({ k }) => k)).size === tags.length, 'has duplicate tags')
    .transform((tags) => Object.fromEntries(tags.map(({ k, v }) => [k, v]))),
});
export type Body = z.infer<typeof bodySchema>;

export function unparsable(name: string, reason: string): Refusal {
  return new Refusal(400, `Cannot parse valid ${name} from xml string. ${reason}`);
}

/** Reads `<osm><name …>…</name></osm>`, with another parser than the app's own library. */
export function readBody(name: string, xml: unknown): Body {
  const opened: { name: string; attributes: object }[] = [];
  const parser = new SaxesParser();
  parser.on('opentag', (tag) => opened.push(tag));
  parser.on('error', ({ message }) => {
    throw unparsable(name, message);
  });
  parser.write(String(xml)).close();

  const [root, element, ...children] = opened;
  if (root?.name !== 'osm' || element?.name !== name) {
    throw unparsable(name, `XML doesn't contain an osm/${name} element.`);
  }
  const all = (kind: string) =>
    children.filter((child) => child.name === kind).map(({ attributes }) => attributes);
  const { data, error } = bodySchema.safeParse({
    ...element.attributes,
    nd: all('nd'),
    member: all('member'),
    tag: all('tag'),
  });
  if (error) throw unparsable(name, z.prettifyError(error));
  return data;
}
