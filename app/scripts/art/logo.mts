import { LIGHT } from '../../src/ui/palette.ts';

const PIN = 'M50 97C41 86 13 63 13 40a37 37 0 0 1 74 0c0 23-28 46-37 57Z';

/** A baby on its back, one arm and its legs in the air, on a table. */
const BABY = `
  <circle cx="31.5" cy="38.5" r="7.5" stroke="none"/>
  <path d="M47 40.5h11" stroke-width="11"/>
  <path d="M46.5 38l1.5-11M60 40l5.5-10.5 8.5 2.5" stroke-width="5.5" fill="none"/>
  <path d="M28 52.5h44" stroke-width="5"/>`;

interface LogoLook {
  colour: string;
  /** The share of the picture's height that the pin fills. */
  scale: number;
  background?: string;
}

/** A map pin with the baby cut out of it, so that it also works in one colour. */
export function logoSvg({ colour, scale, background = 'none' }: LogoLook): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${background}"/>
    <mask id="baby" stroke-linecap="round" stroke-linejoin="round">
      <rect width="100" height="100" fill="white"/>
      <g stroke="black">${BABY}</g>
    </mask>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -49)">
      <path d="${PIN}" fill="${colour}" mask="url(#baby)"/>
    </g>
  </svg>`;
}

/** Full bleed, with the pin inside the area that every launcher's mask keeps. */
export const ICON = logoSvg({ colour: LIGHT.onAction, background: LIGHT.action, scale: 0.76 });
