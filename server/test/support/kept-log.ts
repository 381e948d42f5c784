import { pino } from 'pino';

/** A log that keeps its lines, without the time and process, for a test to read. */
export function keptLog() {
  const lines: Record<string, unknown>[] = [];
  const write = (line: string) => void lines.push(JSON.parse(line));
  return { lines, log: pino({ level: 'debug', base: null, timestamp: false }, { write }) };
}
