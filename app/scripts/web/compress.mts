import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(m?js|css|html|json|webmanifest|wasm)$/;

/** Writes a `.br` and a `.gz` beside each file, for the server to send as they are. */
export async function compressAll(folder: string, quality: number): Promise<void> {
  const names = await readdir(folder, { recursive: true });
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  await Promise.all(
    names
      .filter((name) => COMPRESSIBLE.test(name))
      .map(async (name) => {
        const path = join(folder, name);
        const bytes = await readFile(path);
        await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, { params }));
        await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
      }),
  );
}
