// Short replies are joined on trays that are used again. A new buffer for each would set off a
// full garbage collection every few hundred replies, which costs more than making them.

export const TRAY_BYTES = 1_000_000;
const MOST_SPARE = 8;

const spare: Buffer[] = [];
const trayUnder = new WeakMap<object, Buffer>();

export function joinOnTray(pieces: Buffer[]): Buffer {
  const tray = spare.pop() ?? Buffer.allocUnsafeSlow(TRAY_BYTES);
  let end = 0;
  for (const piece of pieces) {
    tray.set(piece, end);
    end += piece.length;
  }
  const body = tray.subarray(0, end);
  trayUnder.set(body, tray);
  return body;
}

/** Says that nothing reads this body any more. Does nothing if it is on no tray. */
export function returnTray(body: object): void {
  const tray = trayUnder.get(body);
  trayUnder.delete(body);
  if (tray && spare.length < MOST_SPARE) spare.push(tray);
}
