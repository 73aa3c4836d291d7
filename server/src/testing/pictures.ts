import sharp, { type Sharp } from 'sharp';

/** A picture whose pixels are the RGB values that `paint` gives. */
export function drawPicture(
  width: number,
  height: number,
  paint: (x: number, y: number) => number[]
): Sharp {
  const pixels = Buffer.alloc(width * height * 3);
  for (let index = 0; index < width * height; index++) {
    pixels.set(paint(index % width, Math.floor(index / width)), index * 3);
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** A taped carton on a dock, as a JPEG. */
export const PHOTO = await drawPicture(320, 240, (x, y) => {
  if (Math.abs(x - 160) > 80 || Math.abs(y - 135) > 60) {
    return y > 165 ? [122, 120, 116] : [196, 204, 210];
  }
  return Math.abs(x - 160) < 10 ? [226, 196, 140] : [186, 138, 86];
})
  .jpeg()
  .toBuffer();

/** A scribble, as a PNG. */
export const SIGNATURE = await drawPicture(300, 120, (x, y) => {
  const pen = 60 + 30 * Math.sin(x / 14) * Math.cos(x / 55);
  return x > 20 && x < 280 && Math.abs(y - pen) < 2.5 ? [0, 0, 0] : [255, 255, 255];
})
  .png()
  .toBuffer();

export const LOGO = `data:image/png;base64,${SIGNATURE.toString('base64')}`;
