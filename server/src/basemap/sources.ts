import { open } from 'node:fs/promises';
import { EtagMismatch, FetchSource, type Source } from 'pmtiles';

const REMOTE_TIMEOUT_MS = 10_000;

export function isRemote(location: string): boolean {
  return /^https?:\/\//i.test(location);
}

export function sourceAt(location: string): Source {
  return isRemote(location) ? remoteSource(location) : fileSource(location);
}

function remoteSource(url: string): Source {
  const remote = new FetchSource(url);
  return {
    getKey: () => url,
    getBytes: (offset, length, _signal, etag) =>
      remote.getBytes(offset, length, AbortSignal.timeout(REMOTE_TIMEOUT_MS), etag),
  };
}

/** Opens the file for each read, so that an operator can replace it under a running server. */
function fileSource(path: string): Source {
  return {
    getKey: () => path,
    async getBytes(offset, length, _signal, knownEtag) {
      const file = await open(path);
      try {
        const { size, mtimeMs } = await file.stat();
        const etag = `${size}-${mtimeMs}`;
        if (knownEtag && knownEtag !== etag) throw new EtagMismatch('The file was replaced.');
        // Only the first read, for the header, may ask for more than there is.
        if (offset > 0 && offset + length > size) throw new Error('The file is cut short.');
        const { buffer } = await file.read(new Uint8Array(length), 0, length, offset);
        return { data: buffer.buffer, etag };
      } finally {
        await file.close();
      }
    },
  };
}
