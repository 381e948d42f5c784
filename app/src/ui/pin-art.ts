import type { Colour } from '@changing-table/core/colour';
import type { MarkerLook } from './map-view.ts';
import type { Palette } from './palette.ts';

/** A marker as SVG paths, which the screens draw and the phone's marker images are made from. */
export interface Art {
  /** The side of the square, in points. The paths lie in `ART_BOX`. */
  size: number;
  paths: {
    d: string;
    fill: string;
    stroke?: string;
    strokeWidth?: number;
    strokeDasharray?: string;
  }[];
}

/** Strokes have round caps and joins. */
export const ART_BOX = '0 0 36 36';

const MARKS: Record<Colour, string> = {
  green: 'M11.5 18.5l4.5 4.5 8.5-9',
  red: 'M13 13l10 10M23 13l-10 10',
  grey: 'M14 14.5a4 4 0 1 1 6 3.4c-1.3.8-2 1.3-2 2.4M18 25.2v.1',
};

const circle = (r: number, y = 18) =>
  `M${18 - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

export function pinArt(look: MarkerLook, palette: Palette): Art {
  if (look.kind === 'cluster') {
    const ring = { d: circle(16.5), fill: palette.surface, stroke: palette.text, strokeWidth: 1.8 };
    return { size: 40, paths: [ring] };
  }

  const { colour, pending, selected } = look;
  const dashes = { stroke: palette[colour], strokeWidth: 2, strokeDasharray: '3 5.8' };
  return {
    // Green is what a parent looks for, so it stands out.
    size: selected ? 48 : pending ? 40 : colour === 'green' ? 36 : 28,
    paths: [
      { d: circle(17.5, 18.5), fill: palette.shadow },
      { d: circle(16.8), fill: palette.surface, ...(pending && dashes) },
      { d: circle(pending ? 13 : 14.8), fill: palette[colour] },
      { d: MARKS[colour], fill: 'none', stroke: palette.onPin, strokeWidth: 3 },
    ],
  };
}

export function userArt(palette: Palette): Art {
  return {
    size: 22,
    paths: [
      { d: circle(18), fill: palette.shadow },
      { d: circle(16.5), fill: palette.surface },
      { d: circle(11.5), fill: palette.action },
    ],
  };
}

/** Its tip, at the middle of the bottom edge, marks the spot. */
export function flagArt(palette: Palette): Art {
  const drop = 'M18 35C12 28 6 21.5 6 13.5a12 12 0 0 1 24 0C30 21.5 24 28 18 35z';
  return {
    size: 44,
    paths: [
      { d: drop, fill: palette.action, stroke: palette.surface, strokeWidth: 1.5 },
      { d: circle(4.5, 13.5), fill: palette.surface },
    ],
  };
}
