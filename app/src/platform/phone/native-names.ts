// The names that TypeScript, the config plugins, Swift and Kotlin must agree on.

export const appGroupOf = (appId: string) => `group.${appId}`;

export const EXTENSION_SUFFIX = '.glance';
export const SNAPSHOT_KEY = 'nearestSnapshot';
export const TAP_KEY = 'controlTappedAt';

export const ANDROID_WIDGET = 'Nearest';

/** PrivateStorage.swift keeps this folder out of backups. */
export const DATABASE_FOLDER = 'sqlite';
