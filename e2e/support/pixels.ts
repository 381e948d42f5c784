import type { Page } from '@playwright/test';

/** On a phone's screen, the part of the map over which nothing floats. */
const OPEN_MAP = { x: 0, y: 150, width: 390, height: 400 };

/** How many pixels of the map have this colour, such as `#FFFFFF`, give or take rounding. */
export async function pixelsOf(page: Page, colour: string): Promise<number> {
  const png = (await page.screenshot({ clip: OPEN_MAP })).toString('base64');
  const wanted = [...Buffer.from(colour.slice(1), 'hex')];

  return page.evaluate(
    async ({ png, wanted }) => {
      const picture = Object.assign(new Image(), { src: `data:image/png;base64,${png}` });
      await picture.decode();
      const canvas = new OffscreenCanvas(picture.width, picture.height).getContext('2d')!;
      canvas.drawImage(picture, 0, 0);
      const { data } = canvas.getImageData(0, 0, picture.width, picture.height);

      let count = 0;
      for (let at = 0; at < data.length; at += 4) {
        if (wanted.every((value, channel) => Math.abs(data[at + channel]! - value) <= 4)) count++;
      }
      return count;
    },
    { png, wanted },
  );
}
