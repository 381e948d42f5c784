import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createReader } from '../../src/features/osm/reader.ts';
import { OsmError } from '../../src/features/osm/refusal.ts';
import { createWriter } from '../../src/features/osm/writer.ts';
import { elementXml, readOsmChange } from '../../src/features/osm/xml.ts';
import { node } from '../support/open-editing.ts';

const DOWNLOAD = `<?xml version="1.0" encoding="UTF-8"?>
<osmChange version="0.6"><create>
  <node id="12345678901" version="1" lat="1" lon="2"><tag k="name" v="&lt;node id=&quot;5&quot;/&gt;"/></node>
</create></osmChange>`;

const answering = (status: number, body: string) => ({
  config: { osmApiUrl: 'http://127.0.0.1', osmWebUrl: 'http://127.0.0.1', osmClientId: null },
  network: { fetch: async () => new Response(body, { status }) },
});

test('a download gives ids beyond 32 bits, and takes no text for an object', () => {
  expect(readOsmChange(DOWNLOAD)).toEqual([{ id: 12345678901, version: 1 }]);
});

test('a position next to the meridian is written without an exponent', () => {
  expect(elementXml(node(1, {}, { lat: 51.5, lon: 1e-7 }), 2)).toContain('lon="0.0000001"');
});

test('whatever comes back, a call gives ids that can be real, or a typed failure', async () => {
  const damaged = fc
    .tuple(fc.constantFrom(DOWNLOAD, '1234'), fc.nat(DOWNLOAD.length), fc.nat(20), fc.string())
    .map(([text, at, cut, junk]) => text.slice(0, at) + junk + text.slice(at + cut));
  const anyBody = fc.oneof(damaged, fc.json(), fc.string({ unit: 'binary' }));
  const anyStatus = fc.oneof(fc.constant(200), fc.integer({ min: 400, max: 599 }));

  await fc.assert(
    fc.asyncProperty(anyStatus, anyBody, async (status, body) => {
      const services = answering(status, body);
      const reader = createReader(services);
      const outcomes = await Promise.allSettled([
        reader.writtenIn(1).then((written) => written.map(({ id }) => id)),
        reader.venues({ lat: 0, lon: 0 }).then((venues) => venues.map(({ osmId }) => osmId)),
        createWriter(services, 'token')
          .openChangeset('')
          .then((id) => [id]),
      ]);
      for (const outcome of outcomes) {
        if (outcome.status === 'rejected') expect(outcome.reason).toBeInstanceOf(OsmError);
        else expect(outcome.value.every((id) => Number.isSafeInteger(id) && id > 0)).toBe(true);
      }
    }),
    { numRuns: 500 },
  );
});
