import { invalidField } from '@lorrybook/domain/api/problem';
import { MAX_POD_PIXELS, POD_PHOTO_SIDE } from '@lorrybook/domain/pods/calls';
import sharp, { type Sharp } from 'sharp';

// Uploads are told apart by their content, and only these two decoders ever see one.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });
// No upload is read twice.
sharp.cache(false);

/** Decodes off the event loop, sets the picture upright on white, and drops its metadata. */
async function redraw(
  field: 'photo' | 'signature',
  bytes: Buffer,
  side: number,
  encode: (image: Sharp) => Sharp
): Promise<Buffer> {
  const unreadable = (): never => {
    throw invalidField(field, `The ${field} is not a whole JPEG or PNG picture`);
  };
  const image = sharp(bytes, { failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(unreadable);
  if (width * height > MAX_POD_PIXELS) {
    throw invalidField(field, `The ${field} has over ${MAX_POD_PIXELS / 1e6} megapixels`);
  }
  image
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#fff' });
  return encode(image).toBuffer().catch(unreadable);
}

export function preparePhoto(bytes: Buffer): Promise<Buffer> {
  return redraw('photo', bytes, POD_PHOTO_SIDE, (image) => image.jpeg({ quality: 80 }));
}

/** With no transparency left, the PDF takes this PNG as it is, without decoding it. */
export function prepareSignature(bytes: Buffer): Promise<Buffer> {
  return redraw('signature', bytes, 800, (image) => image.toColourspace('b-w').png());
}
