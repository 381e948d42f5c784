import { polygonArea, polygonCentroid } from 'd3-polygon';

/** Metres east and north of the town's centre, on a drawing board where every street is straight. */
export type Spot = [x: number, y: number];

export interface Ray {
  from: Spot;
  /** Radians anticlockwise from east. */
  angle: number;
}

/** A convex piece of land, anticlockwise. Each corner names the street that runs to the next. */
export type Plot = { at: Spot; street: string | null }[];

export interface Side extends Ray {
  length: number;
  street: string | null;
}

export function along({ from: [x, y], angle }: Ray, ahead: number, left = 0): Spot {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [x + ahead * cos - left * sin, y + ahead * sin + left * cos];
}

export function between([x, y]: Spot, [toX, toY]: Spot, share: number): Spot {
  return [x + (toX - x) * share, y + (toY - y) * share];
}

export const apart = ([x, y]: Spot, [toX, toY]: Spot) => Math.hypot(toX - x, toY - y);
export const outlineOf = (plot: Plot) => plot.map(({ at }) => at);
export const areaOf = (plot: Plot) => Math.abs(polygonArea(outlineOf(plot)));
export const centreOf = (plot: Plot): Spot => polygonCentroid(outlineOf(plot));

export function sidesOf(plot: Plot): Side[] {
  return plot.map(({ at, street }, index) => {
    const to = plot[(index + 1) % plot.length]?.at ?? at;
    const angle = Math.atan2(to[1] - at[1], to[0] - at[0]);
    return { from: at, angle, length: apart(at, to), street };
  });
}

/** What lies at least `gap` to the left of the ray: perhaps nothing. */
function leftOf(plot: Plot, ray: Ray, gap = 0, street: string | null = null): Plot {
  const [cos, sin] = [Math.cos(ray.angle), Math.sin(ray.angle)];
  const depthOf = ([x, y]: Spot) => (y - ray.from[1]) * cos - (x - ray.from[0]) * sin - gap;

  return plot.flatMap((corner, index) => {
    const next = plot[(index + 1) % plot.length] ?? corner;
    const [here, there] = [depthOf(corner.at), depthOf(next.at)];
    if (here >= 0 === there >= 0) return here >= 0 ? [corner] : [];
    const at = between(corner.at, next.at, here / (here - there));
    return here >= 0 ? [corner, { at, street }] : [{ at, street: corner.street }];
  });
}

/** The plots on both sides of a street, or of anything `gap` wide to each side. */
export function divide(plot: Plot, ray: Ray, street: string | null, gap = 0): Plot[] {
  const back = { ...ray, angle: ray.angle + Math.PI };
  return [ray, back]
    .map((way) => leftOf(plot, way, gap, street))
    .filter(({ length }) => length > 2);
}

/** The part of a shape that is at least `gap` inside the plot. */
export function within(plot: Plot, gap: number, shape = plot): Plot {
  return sidesOf(plot).reduce((rest, side) => leftOf(rest, side, gap, side.street), shape);
}
