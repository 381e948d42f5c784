import type { Stroke } from './read-strokes.ts';

/** Two tiles round the point where a street crosses their border a little differently. */
const SNAP_UNITS = 8;

/** Joins strokes of one kind and name end to end, since a map can draw only so many lines. */
export function joinStrokes(strokes: Stroke[]): Stroke[] {
  const endingAt = new Map<number, Stroke[]>();
  for (const stroke of strokes) {
    for (const end of [startOf(stroke.points), endOf(stroke.points)]) {
      const others = endingAt.get(end);
      if (others) others.push(stroke);
      else endingAt.set(end, [stroke]);
    }
  }

  const loose = new Set(strokes);
  function extend({ kind, name, hasBridge, points }: Stroke): Stroke {
    const continues = (next: Stroke) => loose.has(next) && next.kind === kind && next.name === name;
    for (;;) {
      const end = endOf(points);
      const next = endingAt.get(end)?.find(continues);
      if (!next) return { kind, name, hasBridge, points };
      loose.delete(next);
      hasBridge ||= next.hasBridge;
      points = points.concat(
        (startOf(next.points) === end ? next : reversed(next)).points.slice(1),
      );
    }
  }

  return strokes.flatMap((stroke) =>
    loose.delete(stroke) ? extend(reversed(extend(stroke))) : [],
  );
}

const reversed = (stroke: Stroke) => ({ ...stroke, points: stroke.points.toReversed() });
const startOf = (points: Stroke['points']) => spotOf(points[0]);
const endOf = (points: Stroke['points']) => spotOf(points.at(-1));

function spotOf([x, y]: [number, number] = [0, 0]): number {
  return (Math.round(x / SNAP_UNITS) << 15) + Math.round(y / SNAP_UNITS);
}
