const SIDE = 64;

/** One square of the blank grid: its top and left lines. */
export function gridSquare(colour: string): ImageData {
  const pixel = [...[1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16)), 255];
  const square = new ImageData(SIDE, SIDE);
  for (let along = 0; along < SIDE; along++) {
    square.data.set(pixel, along * pixel.length);
    square.data.set(pixel, along * SIDE * pixel.length);
  }
  return square;
}
