import { EventEmitter } from 'node:events';
import { HOME } from '../../../../e2e/support/places.ts';

export const APP_ID = 'org.example.tables';

const fresh = () => ({
  appState: 'active',
  online: true,
  languageTag: 'en-GB',
  position: HOME,
  locationOn: true,
  permissions: { foreground: 'granted', background: 'undetermined' },
  /** What the user says when asked for a permission. */
  userAllows: true,
  launchUrl: null as string | null,
  installedSchemes: [] as string[],
  opened: [] as string[],
  requests: [] as { url: string; headers: Record<string, string>; credentials: string }[],
  /** Where each of the build's addresses leads. */
  hosts: {} as Record<string, string>,
  /** The user in the sign-in browser: gives the address that it ends at. */
  browse: async (_url: string): Promise<string | null> => null,
  databases: new Map<string, any>(),
  keychain: new Map<string, any>(),
  appGroups: new Map<string, string>(),
  /** What iOS's widget and control held when each was last told to reload. */
  reloaded: {} as Record<string, string | undefined>,
  fences: new Map<string, any>(),
  watches: new Set<number>(),
  /** Where the map was last told to go. */
  mapRegion: null as any,
  widget: { tree: null as any, redrawAt: null as number | null, sharedWithLauncher: false },
});

/** The state of the pretend phone, which the stand-ins for native modules read and write. */
export const device = fresh();
export const resetDevice = () => Object.assign(device, fresh());

/** What the system tells the app. */
export const system = new EventEmitter().setMaxListeners(0);

export function listen(event: string, listener: (...values: any[]) => void) {
  system.on(event, listener);
  return { remove: () => void system.off(event, listener) };
}
