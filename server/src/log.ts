import { pino, type Logger } from 'pino';
import type { Settings } from './settings.ts';

export type Log = Logger;

export function createLog(level: Settings['logLevel']): Log {
  return pino({ level, timestamp: pino.stdTimeFunctions.isoTime });
}
