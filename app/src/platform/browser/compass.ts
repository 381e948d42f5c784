import type { Stop } from '../../services.ts';
import { listen } from './listen.ts';

type Orientation = DeviceOrientationEvent & { webkitCompassHeading?: number };

/** Where the top of the device points. Without `absolute`, `alpha` has no fixed north. */
function deviceHeading({ absolute, alpha, webkitCompassHeading }: Orientation): number | null {
  if (webkitCompassHeading !== undefined && webkitCompassHeading >= 0) return webkitCompassHeading;
  return absolute && alpha !== null ? 360 - alpha : null;
}

export function watchHeading(onHeading: (degrees: number) => void): Stop {
  return listen<Orientation>(
    window,
    ['deviceorientationabsolute', 'deviceorientation'],
    (event) => {
      const heading = deviceHeading(event);
      if (heading !== null) onHeading(Math.round(heading + screen.orientation.angle) % 360);
    },
  );
}
