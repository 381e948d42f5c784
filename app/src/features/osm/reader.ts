import { centreOf } from '@changing-table/core/centre';
import { outlinesIn, placeOf } from '@changing-table/core/edits/outline';
import { venueBox, venuesAround, type Venue } from '@changing-table/core/edits/venues';
import { splitAtDateLine, type Point } from '@changing-table/core/geo';
import { elementSchema, refOf, type OsmElement, type OsmKey } from '@changing-table/core/osm';
import { z } from 'zod';
import type { Config, Network } from '../../services.ts';
import { OsmError } from './refusal.ts';
import { asJson, request } from './request.ts';
import { readOsmChange } from './xml.ts';

export interface OsmServices {
  config: Omit<Config, 'serverUrl'>;
  network: Pick<Network, 'fetch'>;
}

/** A changeset of ours holds one object, and the largest relation takes under 3 MB. */
const MAX_CHANGESET_BYTES = 4_000_000;

const asElements = asJson(z.object({ elements: z.array(elementSchema) }));
const asChangeset = asJson(
  z.object({
    changeset: z.object({ changes_count: z.int(), closed_at: z.iso.datetime().optional() }),
  }),
);

export type Reader = ReturnType<typeof createReader>;

/** The editing API's reads. They carry no token, since a dead one would make them fail too. */
export function createReader({ config, network }: OsmServices) {
  const api = `${config.osmApiUrl}/api/0.6`;

  /** The object as it is now. One with nothing to locate it by is taken not to have moved. */
  async function object(seen: OsmKey & Point) {
    const url = `${api}/${refOf(seen)}${seen.osmType === 'node' ? '' : '/full'}.json`;
    try {
      const { elements } = await request(network, url, asElements);
      const element = elements.find(({ type, id }) => type === seen.osmType && id === seen.osmId);
      if (!element) throw new OsmError('busy');
      return { element, place: placeOf(element, centreOf(outlinesIn(elements)(element)) ?? seen) };
    } catch (error) {
      const status = error instanceof OsmError && error.refusal === 'unfit' && error.status;
      if (status === 410) return 'deleted';
      if (status === 404) return 'unknown';
      throw error;
    }
  }

  async function venues(point: Point): Promise<Venue[]> {
    let elements: OsmElement[] = [];
    for (const [south, west, north, east] of splitAtDateLine(venueBox(point))) {
      const url = `${api}/map.json?bbox=${west},${south},${east},${north}`;
      elements = elements.concat((await request(network, url, asElements)).elements);
    }
    const found: Venue[] = [];
    for (const venue of venuesAround(point, elements)) {
      // The map holds only those members of a relation that touch the box.
      const whole = venue.osmType === 'relation' ? await object(venue) : { place: venue };
      if (typeof whole !== 'string') found.push({ ...venue, ...whole.place });
    }
    return found;
  }

  async function changeset(id: number) {
    const reply = await request(network, `${api}/changeset/${id}.json`, asChangeset);
    return { count: reply.changeset.changes_count, closedAt: reply.changeset.closed_at };
  }

  function writtenIn(id: number) {
    const limit = { maxBytes: MAX_CHANGESET_BYTES };
    return request(network, `${api}/changeset/${id}/download`, readOsmChange, limit);
  }

  return { object, venues, changeset, writtenIn };
}
