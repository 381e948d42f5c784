import { openingOf } from '@changing-table/core/hours/opening';
import { expect, test } from 'vitest';
import { aTable } from '../../core/test/support/a-table.ts';
import { titleOf } from '../src/features/language/kinds.ts';
import { distanceText } from '../src/features/language/measures.ts';
import { roomsText } from '../src/features/language/rooms.ts';
import { agoText } from '../src/features/language/times.ts';
import { floorText, hoursNote } from '../src/features/language/visit.ts';

test.each([
  [0.4, 'metric', '0 m'],
  [999.4, 'metric', '999 m'],
  [999.6, 'metric', '1.0 km'],
  [1249, 'metric', '1.2 km'],
  [100, 'imperial', '328 ft'],
  [304.7, 'imperial', '0.2 mi'],
])('%d metres in %s units read "%s"', (metres, units, text) => {
  expect(distanceText(metres, units)).toBe(text);
});

test.each([
  ['24/7', 'Open now'],
  ['Mo-Su 09:00-18:00', 'Open until 18:00'],
  ['Mo-Su 09:00-15:10', 'Closes in 10 min'],
  ['Th 14:00-02:00', 'Open until 02:00'],
  ['Mo-Fr 00:00-24:00', 'Open until Sat 00:00'],
  ['Mo-Su 16:30-22:00', 'Opens 16:30'],
  ['Mo 10:00-12:00', 'Opens Mon 10:00'],
  ['off', 'Closed'],
  ['when the park is open', undefined],
])('on a Thursday at 15:00, "%s" reads "%s"', async (hours, text) => {
  const now = Date.parse('2027-01-07T15:00:00+01:00');
  expect(hoursNote(await openingOf(aTable({ opening_hours: hours }), now), now)?.text).toBe(text);
});

test.each([
  [{ name: 'Linde', amenity: 'cafe' }, 'Linde'],
  [{ amenity: 'cafe' }, 'Café'],
  [{ amenity: 'no', shop: 'toys' }, 'Shop'],
  [{ amenity: 'planetarium' }, 'Changing table'],
])('%j is titled "%s"', (tags, title) => {
  expect(titleOf(aTable(tags))).toBe(title);
});

test("a cubicle inside the women's toilets is not called an accessible restroom", () => {
  expect(roomsText(aTable({ female: 'yes', 'changing_table:location': 'wheelchair_toilet' }))).toBe(
    "Women's restroom",
  );
});

test.each([
  ['-1', 'Floor −1'],
  ['-2;-1', 'Floor −2, −1'],
  ['0-2', 'Floor 0-2'],
])('level=%s reads "%s"', (level, text) => {
  expect(floorText(level)).toBe(text);
});

test.each([
  [-5, 'just now'],
  [59, '59 min ago'],
  [60, '1 hour ago'],
  [2880, '2 days ago'],
])('%d minutes back is "%s"', (minutes, text) => {
  expect(agoText(0, minutes * 60_000)).toBe(text);
});
