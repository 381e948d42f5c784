import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

const BUILT_WEB_APP = fileURLToPath(new URL('../../app/dist', import.meta.url).href);

/** fetch refuses such an address, and quotes it in the error that would then be logged. */
const withoutPassword = z.refine<string>((url) => !/^https?:\/*[^/?#]*@/i.test(url), {
  error: 'must not hold a user name or password',
});

const address = z
  .url({ protocol: /^https?$/, error: 'must be an address that starts with http:// or https://' })
  .check(withoutPassword)
  .transform((url) => url.replace(/\/+$/, ''));

const commaSeparated = z.string().transform((text) => text.split(/\s*,\s*/).filter(Boolean));

function wholeNumber(most: number) {
  const error = `must be a whole number from 0 to ${most}`;
  return z.coerce.number({ error }).int({ error }).min(0, { error }).max(most, { error });
}

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list the addresses or ranges of your proxies, such as 127.0.0.1,10.0.0.0/8',
});

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string({ error: 'is required: set it to postgres://USER:PASSWORD@HOST:5432/DATABASE' })
      .regex(/^postgres(ql)?:\/\//, { error: 'must start with postgres://' }),
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber(65_535).default(3000),
    OVERPASS_URL: commaSeparated
      .pipe(z.array(address).min(1, { error: 'must name at least one address' }))
      .default(['https://overpass-api.de/api/interpreter']),
    REPLICATION_URL: address.default('https://planet.openstreetmap.org/replication/minute'),
    OSM_API_URL: address.default('https://api.openstreetmap.org'),
    POLL_SECONDS: z.coerce
      .number({ error: 'must be a number of seconds, above 0 and up to 3600' })
      .positive()
      .max(3600)
      .default(15),
    CONTACT: z
      .string()
      .regex(/^[ -~]+$/, { error: 'must be an email or web address in plain ASCII' })
      .optional(),
    PHOTON_URL: address.optional(),
    PLACES_FILE: z.string().optional(),
    BASEMAP: z.string().check(withoutPassword).optional(),
    WEB_APP: z
      .string()
      .transform((folder) => resolve(folder))
      .default(BUILT_WEB_APP),
    RATE_LIMIT: wholeNumber(1_000_000_000).default(6000),
    TRUST_PROXY: commaSeparated.pipe(z.array(proxy)).default([]),
    LOG_LEVEL: z
      .enum(LOG_LEVELS, { error: `must be one of ${LOG_LEVELS.join(', ')}` })
      .default('info'),
  })
  .transform((env) => ({
    databaseUrl: env.DATABASE_URL,
    host: env.HOST,
    port: env.PORT,
    overpassUrls: env.OVERPASS_URL,
    replicationUrl: env.REPLICATION_URL,
    osmApiUrl: env.OSM_API_URL,
    pollSeconds: env.POLL_SECONDS,
    contact: env.CONTACT,
    photonUrl: env.PHOTON_URL,
    placesFile: env.PLACES_FILE,
    basemap: env.BASEMAP,
    webApp: env.WEB_APP,
    rateLimit: env.RATE_LIMIT,
    trustProxy: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
  }));

export type Settings = z.infer<typeof settingsSchema>;

/** A blank variable counts as unset. No error repeats a value, as it may hold a password. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  const causes = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new Error([...new Set(causes)].join(' '));
}
