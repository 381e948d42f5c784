import { centreOf } from '../centre.ts';
import { boxAround, distanceM, type Box, type Point } from '../geo.ts';
import type { OsmElement, Tags } from '../osm.ts';
import { wordsOf } from '../search/text.ts';
import { kindOf } from '../tags/place.ts';
import { hasTable, readTable, type TaggedPlace } from '../tags/read-table.ts';
import { outlinesIn, placeOf } from './outline.ts';

/** A mapped place that has a changing table, or could have one. */
export interface Venue extends TaggedPlace {
  name: string | null;
  kind: string | null;
}

const NEARBY_M = 75;
/** Wider, since a building is found only if one of its corners is in the box. */
const SEARCH_M = 120;
const GRID_STEPS_A_DEGREE = 1000;
const ON_TOP_M = 15;

/** Places that people go into. Car parks, benches and bus stops are left out by not being named. */
const VENUE_KINDS = [
  /^(shop|healthcare|office|craft)=/,
  /^amenity=(toilets|shower|public_bath|fuel|marketplace|bank|post_office|pharmacy)$/,
  /^amenity=(cafe|ice_cream|restaurant|fast_food|food_court|pub|bar|biergarten)$/,
  /^amenity=(library|community_centre|social_facility|townhall|place_of_worship|university)$/,
  /^amenity=(cinema|theatre|arts_centre|events_venue|conference_centre|exhibition_centre)$/,
  /^amenity=(hospital|clinic|doctors|dentist|bus_station|ferry_terminal)$/,
  /^tourism=(museum|gallery|zoo|aquarium|theme_park|hotel|hostel|guest_house|camp_site)$/,
  /^leisure=(playground|indoor_play|sports_centre|fitness_centre|water_park|stadium|ice_rink)$/,
  /^(railway=station|public_transport=station|aeroway=terminal|highway=(services|rest_area))$/,
];

/** Where to look for venues. Its edges lie on a grid, so that its centre is not the point. */
export function venueBox(point: Point): Box {
  const [south, west, north, east] = boxAround(point, SEARCH_M);
  const down = (edge: number) => Math.floor(edge * GRID_STEPS_A_DEGREE) / GRID_STEPS_A_DEGREE;
  const up = (edge: number) => Math.ceil(edge * GRID_STEPS_A_DEGREE) / GRID_STEPS_A_DEGREE;
  return [down(south), down(west), up(north), up(east)];
}

/** The venues that are near the point or around it, the closest first. */
export function venuesAround(point: Point, elements: OsmElement[]): Venue[] {
  const outlineOf = outlinesIn(elements);
  return elements
    .filter(({ tags }) => hasTable(tags) || isVenueKind(kindOf(tags)))
    .flatMap((element) => {
      const outline = outlineOf(element);
      const centre = centreOf(outline);
      if (!centre || !reaches(outline, point)) return [];
      const place = placeOf(element, centre);
      // A table in a private or closed place would never be listed.
      const table = readTable({ ...place, tags: { ...place.tags, changing_table: 'yes' } });
      return table ? { ...place, name: table.name, kind: table.kind } : [];
    })
    .sort((a, b) => distanceM(point, a) - distanceM(point, b));
}

/** Whether a new point may be this venue over again. Only the user can tell. */
export function mayDuplicate(point: Point, tags: Tags, venue: Venue): boolean {
  const [ours, theirs] = [wordsOf(tags.name ?? '').join(''), wordsOf(venue.name ?? '').join('')];
  return (
    venue.kind === kindOf(tags) ||
    (ours !== '' && theirs !== '' && (ours.includes(theirs) || theirs.includes(ours))) ||
    distanceM(point, venue) <= ON_TOP_M
  );
}

function isVenueKind(kind: string | null): boolean {
  return kind !== null && VENUE_KINDS.some((kinds) => kinds.test(kind));
}

function reaches(outline: Point[], point: Point): boolean {
  const spans = (axis: keyof Point) =>
    outline.some((corner) => corner[axis] < point[axis]) &&
    outline.some((corner) => corner[axis] > point[axis]);
  return (
    (spans('lat') && spans('lon')) || outline.some((corner) => distanceM(point, corner) <= NEARBY_M)
  );
}
