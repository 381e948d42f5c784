import type { Table } from '../table.ts';
import { FORMAT_VERSION, headerSchema, SIGNATURE, SLICE_SIZE, type Header } from './format.ts';
import { createSliceReader } from './read-slice.ts';

/** In characters: room for about 700,000 tables. */
export const MAX_PACK_LENGTH = 64_000_000;

const FAILURES = {
  'too-large': 'The table data is larger than this app accepts.',
  'not-a-pack': 'The reply is not table data.',
  'newer-format': 'The table data needs a newer version of this app.',
  'cut-short': 'The table data was cut short.',
  damaged: 'The table data is damaged.',
};
export type WireFailure = keyof typeof FAILURES;

export class WireError extends Error {
  readonly reason: WireFailure;

  constructor(reason: WireFailure, cause?: unknown) {
    super(FAILURES[reason], { cause });
    this.reason = reason;
  }
}

export interface Unpacked extends Header {
  /** Can be walked once. Each step decodes one slice, and throws a `WireError` if it is damaged. */
  slices: Iterable<Table[]>;
}

/** Reads the header of a body that is split at each newline, and proves it whole or throws. */
export function unpack(body: string[]): Unpacked {
  const length = body.reduce((sum, line) => sum + line.length, body.length - 1);
  if (length > MAX_PACK_LENGTH) throw new WireError('too-large');
  const [first = ''] = body;
  const start = body.length > 1 ? `${first}\n` : first;
  if (!SIGNATURE.startsWith(start.slice(0, SIGNATURE.length))) throw new WireError('not-a-pack');
  const version = parseInt(first.slice(SIGNATURE.length, SIGNATURE.length + 10), 10);
  if (version > FORMAT_VERSION) throw new WireError('newer-format');
  if (body.length < 2 || body.at(-1) !== '') throw new WireError('cut-short');

  const header = orDamaged(() => headerSchema.parse(JSON.parse(first)));
  const lines = body.slice(1, -1);
  const expected = Math.ceil(header.count / SLICE_SIZE);
  if (lines.length < expected) throw new WireError('cut-short');
  if (lines.length > expected || version !== FORMAT_VERSION) throw new WireError('damaged');
  return { ...header, slices: readSlices(lines, header.count) };
}

function* readSlices(lines: string[], count: number): Generator<Table[]> {
  const readSlice = createSliceReader();
  for (const [index, line] of lines.entries()) {
    yield orDamaged(() => readSlice(line, Math.min(SLICE_SIZE, count - index * SLICE_SIZE)));
  }
}

function orDamaged<Value>(read: () => Value): Value {
  try {
    return read();
  } catch (error) {
    throw new WireError('damaged', error);
  }
}
