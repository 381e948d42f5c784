import type { Point } from '@changing-table/core/geo';
import type { ComponentType } from 'react';
import type { GlanceSurfaces } from './features/glance/surfaces.ts';
import type { MapViewProps } from './ui/map-view.ts';

/** Everything that the app is handed by its entry. */
export interface Services {
  platform: 'ios' | 'android' | 'web';
  config: Config;
  /** What the user made is kept apart from what can be downloaded again. */
  databases: { user: Database; downloads: Database };
  /** Runs the work while no other holder of the name runs, in this tab or another. Not re-entrant. */
  exclusively: <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;
  otherTabs: OtherTabs;
  secrets: Secrets;
  randomBytes: (count: number) => Uint8Array;
  network: Network;
  lifecycle: Lifecycle;
  /** Until stopped, the browser asks before it closes or reloads the page. */
  warnBeforeClosing: () => Stop;
  location: Locator;
  locale: () => { languageTags: string[]; usesMetric: boolean };
  links: Links;
  signIn: SignInBrowser;
  /** Null where there are no widgets. */
  glance: GlanceSurfaces | null;
  /** Moves focus into the platform's view and keeps it there. Stopping gives the focus back. */
  holdFocus: (view: unknown, onEscape: () => void) => Stop;
  MapView: ComponentType<MapViewProps>;
}

export type Stop = () => void;

export interface Config {
  /** Addresses have no trailing slash. */
  serverUrl: string;
  osmApiUrl: string;
  osmWebUrl: string;
  osmClientId: string | null;
}

export type SqlValue = string | number | null;
export type Statement = readonly [sql: string, params?: readonly SqlValue[]];

/** A SQLite file with R*Tree and JSON. A failure rejects with SQLite's own message. */
export interface Database {
  query: <Row>(sql: string, params?: readonly SqlValue[]) => Promise<Row[]>;
  /** All of the statements take effect, durably, or none does. */
  transaction: (statements: readonly Statement[]) => Promise<void>;
  /** Replaces the file with an empty one, however damaged it is. */
  erase: () => Promise<void>;
}

/** Tells the app's other browser tabs that something stored has changed. A phone has none. */
export interface OtherTabs {
  tell: (topic: string) => void;
  listen: (topic: string, listener: () => void) => Stop;
}

export interface Secrets {
  get: (name: string) => Promise<string | null>;
  set: (name: string, value: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
}

export interface Network {
  /** Sends no cookies, and its replies stream. */
  fetch: (url: string, init?: FetchOptions) => Promise<Response>;
  isUnmetered: () => Promise<boolean>;
  onReconnect: (listener: () => void) => Stop;
}

export interface FetchOptions {
  method?: string;
  headers?: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

export interface Lifecycle {
  isInFront: () => boolean;
  onChange: (listener: (inFront: boolean) => void) => Stop;
}

export type Permission = 'granted' | 'denied' | 'unasked';

export interface Fix extends Point {
  accuracyM: number | null;
  /** Epoch milliseconds. */
  takenAt: number;
}

export interface Locator {
  permission: () => Promise<Permission>;
  /** Asks the user, or opens the system's settings where it will not ask again. */
  request: () => Promise<Permission>;
  watch: (onFix: (fix: Fix) => void, onFailure: (cause: 'denied' | 'unavailable') => void) => Stop;
  /** Degrees clockwise from north. Never calls back on a device without a compass. */
  watchHeading: (onHeading: (degrees: number) => void) => Stop;
}

export interface Links {
  canOpen: (url: string) => Promise<boolean>;
  /** Rejects when nothing opens the link. */
  open: (url: string) => Promise<void>;
  share: (link: { title: string; url: string }) => Promise<'shared' | 'copied' | 'cancelled'>;
  /** How links reach a phone app. Null in the browser, whose address bar does it. */
  incoming: {
    prefixes: string[];
    getInitialURL: () => Promise<string | null>;
    subscribe: (listener: (url: string) => void) => Stop;
  } | null;
}

export interface SignInBrowser {
  redirectUri: string;
  /** PKCE's S256: the unpadded base64url of the verifier's SHA-256. */
  challengeFor: (verifier: string) => Promise<string>;
  /**
   * Shows the provider's page and gives the address that it redirected to, or null if the user
   * left. In the browser the whole page goes there, and the reply arrives by `takeLaunchReply`.
   */
  authorise: (url: string) => Promise<string | null>;
  /** The redirect that started this run of the app, if one did. Gives it once. */
  takeLaunchReply: () => Promise<string | null>;
}
