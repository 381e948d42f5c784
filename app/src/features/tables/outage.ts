import { WireError, type WireFailure } from '@changing-table/core/wire/unpack';
import { ServerError, type ServerFailure } from '../server/server-error.ts';
import { isDiskFull } from '../storage/failures.ts';

/** Why the tables are not being kept up to date. */
export type Outage = ServerFailure | 'newerFormat' | 'diskFull' | 'storage';

const WIRE_OUTAGES: Record<WireFailure, Outage> = {
  'too-large': 'tooLarge',
  'not-a-pack': 'unreadable',
  'newer-format': 'newerFormat',
  'cut-short': 'cutShort',
  damaged: 'unreadable',
};

export function outageOf(error: unknown): Outage {
  if (error instanceof ServerError) return error.failure;
  if (error instanceof WireError) return WIRE_OUTAGES[error.reason];
  return isDiskFull(error) ? 'diskFull' : 'storage';
}
