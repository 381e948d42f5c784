import { z } from 'zod';
import type { Box } from '../geo.ts';

/** Four numbers at full precision take about a hundred. */
const MAX_BBOX_LENGTH = 200;

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const SHAPE = 'must be four numbers: south,west,north,east';

function edge(name: string, limit: number) {
  const error = `must have its ${name} edge between -${limit} and ${limit}`;
  return z
    .string()
    .trim()
    .regex(DECIMAL, { error: `must have a number as its ${name} edge` })
    .transform(Number)
    .pipe(z.number({ error }).min(-limit).max(limit));
}

/** The `bbox` of a request. Its messages read on from the parameter's name. */
export const bboxSchema = z
  .string({ error: SHAPE })
  .max(MAX_BBOX_LENGTH, { error: `must be at most ${MAX_BBOX_LENGTH} characters` })
  .transform((text) => text.split(','))
  .pipe(z.array(z.string()).length(4, { error: SHAPE }))
  .pipe(z.tuple([edge('south', 90), edge('west', 180), edge('north', 90), edge('east', 180)]))
  .refine(([south, , north]) => south <= north, {
    error: 'must not have its south edge above its north edge',
    when: ({ issues }) => issues.length === 0,
  });

export function formatBbox(box: Box): string {
  return box.join(',');
}

/** The box widened to multiples of 2°: an exact one gives away the position at its centre. */
export function widenBox([south, west, north, east]: Box): Box {
  const down = (degrees: number) => Math.floor(degrees) - Math.abs(Math.floor(degrees) % 2);
  const up = (degrees: number) => Math.ceil(degrees) + Math.abs(Math.ceil(degrees) % 2);
  const endsMeet = west > east && down(west) <= up(east);
  return endsMeet
    ? [down(south), -180, up(north), 180]
    : [down(south), down(west), up(north), up(east)];
}
