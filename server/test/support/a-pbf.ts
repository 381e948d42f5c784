import { deflateSync } from 'node:zlib';

function varint(value: number): Buffer {
  const bytes = [];
  for (; value > 127; value = Math.floor(value / 128)) bytes.push((value % 128) + 128);
  return Buffer.from([...bytes, value]);
}

/** A protocol buffer message, from its field numbers and values. */
function message(...fields: [number, number | string | Buffer][]): Buffer {
  return Buffer.concat(
    fields.flatMap(([field, value]) =>
      typeof value === 'number'
        ? [varint(field * 8), varint(value)]
        : [varint(field * 8 + 2), varint(Buffer.byteLength(value)), Buffer.from(value)],
    ),
  );
}

function block(type: string, content: Buffer): Buffer {
  const blob = message([2, content.length], [3, deflateSync(content)]);
  const header = message([1, type], [3, blob.length]);
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

/** An `.osm.pbf` file with one block for each house number on Marienplatz in Munich. */
export function aPbf(...numbers: string[]): Buffer {
  const blocks = numbers.map((number, id) => {
    const strings = ['', 'addr:street', 'addr:housenumber', 'Marienplatz', number];
    const tags = [Buffer.from([1, 2]), Buffer.from([3, 4])];
    const node = message(
      [1, 2 * id],
      [2, tags[0]],
      [3, tags[1]],
      [8, 2 * 481_370_000],
      [9, 2 * 115_750_000],
    );
    const table = message(...strings.map((text): [number, string] => [1, text]));
    return block('OSMData', message([1, table], [2, message([1, node])]));
  });
  return Buffer.concat([block('OSMHeader', message([4, 'OsmSchema-V0.6'])), ...blocks]);
}
