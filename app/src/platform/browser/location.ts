import type { Locator } from '../../services.ts';
import { watchHeading } from './compass.ts';

const permissionStatus = () => navigator.permissions.query({ name: 'geolocation' });

export const locator: Locator = {
  async permission() {
    const { state } = await permissionStatus();
    return state === 'prompt' ? 'unasked' : state;
  },

  // A browser asks only when it is asked for a position. The timeout starts after the answer.
  request: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        { maximumAge: Infinity, timeout: 1000 },
      ),
    ),

  watch(onFix, onFailure) {
    let found = false;
    const id = navigator.geolocation.watchPosition(
      ({ coords }) => {
        found = true;
        // The fix is fresh, and its own timestamp is not on the page's clock in every browser.
        const takenAt = Date.now();
        onFix({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy, takenAt });
      },
      (error) => {
        const standingStill = found && error.code === error.TIMEOUT;
        if (error.code === error.PERMISSION_DENIED) onFailure('denied');
        else if (!standingStill) onFailure('unavailable');
      },
      { enableHighAccuracy: true, maximumAge: 5000, timeout: 20_000 },
    );

    // Not every browser tells a running watch that its permission was withdrawn.
    const watching = new AbortController();
    void permissionStatus().then((status) => {
      const onChange = () => status.state !== 'granted' && onFailure('denied');
      status.addEventListener('change', onChange, { signal: watching.signal });
    });

    return () => {
      watching.abort();
      navigator.geolocation.clearWatch(id);
    };
  },

  watchHeading,
};
