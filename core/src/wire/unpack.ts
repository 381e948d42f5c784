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

/** Reads the header and proves that the body is whole, or throws a `WireError`. */
export function unpack(text: string): Unpacked {
  if (text.length > MAX_PACK_LENGTH) throw new WireError('too-large');
  if (!SIGNATURE.startsWith(text.slice(0, SIGNATURE.length))) throw new WireError('not-a-pack');
  const version = parseInt(text.slice(SIGNATURE.length, SIGNATURE.length + 10), 10);
  if (version > FORMAT_VERSION) throw new WireError('newer-format');
  if (!text.endsWith('\n')) throw new WireError('cut-short');

  const headerEnd = text.indexOf('\n');
  const header = orDamaged(() => headerSchema.parse(JSON.parse(text.slice(0, headerEnd))));
  const lines = text.split('\n').slice(1, -1);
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
