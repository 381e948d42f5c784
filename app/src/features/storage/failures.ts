// Each platform's driver has its own error type, but all pass on SQLite's message.

/** The browser's SQLite reports a write past the site's quota as a plain `SQLITE_IOERR`. */
export function isDiskFull(error: unknown): boolean {
  return /disk is full|quota|SQLITE_IOERR:/i.test(String(error));
}

export function isDamage(error: unknown): boolean {
  return /corrupt|malformed|not a database|file format|no such table|vtable constructor|undersize rtree/i.test(
    String(error),
  );
}
