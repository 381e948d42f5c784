import type { ClockAt } from '@changing-table/core/tags/read-table';
import timeZoneAt from '@photostructure/tz-lookup';
import { iso1A2Code } from '@rapideditor/country-coder';

export const clockAt: ClockAt = ({ lat, lon }) => ({
  timeZone: timeZoneAt(lat, lon),
  country: iso1A2Code([lon, lat])?.toLowerCase() ?? null,
});
