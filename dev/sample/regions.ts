import type { Weighted } from './random.ts';

/** Roughly where tables are mapped: half of them in central Europe, a few by the date line. */
export const REGIONS: Weighted<readonly [lat: number, lon: number, spreadKm: number]> = [
  [30, [50.6, 9.8, 170]], // Germany
  [9, [47, 2.6, 190]], // France
  [7, [52.7, -1.6, 90]], // Britain
  [6, [47.4, 11.6, 140]], // The Alps
  [4, [51.5, 5.2, 60]], // The Low Countries
  [6, [51, 18.5, 170]], // Poland and Czechia
  [3, [44.6, 10.8, 110]], // Italy
  [3, [40.2, -4.3, 190]], // Iberia
  [3, [59.8, 14, 150]], // Scandinavia
  [2, [62, 25.6, 110]], // Finland
  [2, [54, 34, 400]], // Eastern Europe
  [8, [39.5, -83, 420]], // Eastern North America
  [5, [41.5, -116, 380]], // Western North America
  [1, [-24, -55, 520]], // South America
  [5, [35.9, 138.6, 70]], // Japan
  [1, [18, 101, 380]], // South-east Asia
  [1, [-27, 26, 300]], // Southern Africa
  [3, [-33.5, 147, 240]], // Australia
  [1, [-38.7, 175.9, 60]], // New Zealand
  [0.2, [-16.7, 179.8, 30]], // Fiji
];
