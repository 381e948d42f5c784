import { isSameSpot, type Sighting } from './sighting.ts';

/**
 * The one rule for every source, which makes it harmless to hear of a version late or twice.
 * It returns `stored` itself when there is nothing to write.
 */
export function merge(stored: Sighting | undefined, seen: Sighting): Sighting | undefined {
  if (!stored) return seen.tags ? seen : undefined;
  if (seen.version < stored.version) return stored;
  return seen.version > stored.version ? supersede(stored, seen) : reconsider(stored, seen);
}

/** A diff has no coordinates for a way, so the old position serves until a new one is known. */
function supersede(stored: Sighting, seen: Sighting): Sighting {
  if (!seen.tags || seen.placedAt !== null) return seen;
  const keepsOutline = stored.tags && seen.parts === stored.parts;
  return { ...seen, position: stored.position, placedAt: keepsOutline ? stored.placedAt : null };
}

/** A way moves with its nodes, and a snapshot may have missed a table: neither raises a version. */
function reconsider(stored: Sighting, seen: Sighting): Sighting {
  const { placedAt } = seen;
  const position = seen.position ?? stored.position;
  if (placedAt === null || placedAt < (stored.placedAt ?? 0)) return stored;
  if (!stored.tags || !seen.tags) return seen;
  if (!isSameSpot(stored.position, position)) return { ...stored, position, placedAt };
  return stored.placedAt === null ? { ...stored, placedAt } : stored;
}

/** Whether apps need to hear of the difference. */
export function isServedDifferently(before: Sighting | undefined, after: Sighting): boolean {
  const [was, is] = [before, after].map((row) => (row?.tags && row.position) ?? null);
  if (!was || !is) return was !== is;
  return before?.version !== after.version || !isSameSpot(was, is);
}
