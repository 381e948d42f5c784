import { fileURLToPath } from 'node:url';

/** Twenty towns in GeoNames' format, for PLACES_FILE where loading the world would take too long. */
export const TINY_PLACES = fileURLToPath(new URL('tiny-places.txt', import.meta.url).href);
