import { invalidField } from '@lorrybook/domain/api/problem';
import { faultText } from '@lorrybook/domain/language/translate';
import { MAX_POD_PIXELS, POD_PHOTO_SIDE } from '@lorrybook/domain/pods/calls';
import sharp, { type Metadata, type Sharp } from 'sharp';

// Uploads are told apart by their content, and only these two decoders ever see one.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });
// No upload is read twice.
sharp.cache(false);

/** Each decoding thread keeps what it has once needed, so this is paid several times over. */
const MAX_UNPACKED_MB = 40;
const MAX_SIDE = 16_384;

/** A plain JPEG shrinks as it is read. Any other picture may be held whole. */
function bytesHeldPerPixel(picture: Metadata): number {
  const { format, isProgressive, channels, depth, chromaSubsampling } = picture;
  if (format === 'png') return channels * (depth === 'ushort' ? 2 : 1);
  if (!isProgressive) return 0;
  return chromaSubsampling === '4:2:0' ? 3 : 2 * channels;
}

/** Reads only the header. */
function sizeFault(picture: Metadata): string | undefined {
  const { width, height } = picture;
  if (width * height > MAX_POD_PIXELS)
    return `has over ${MAX_POD_PIXELS / 1e6} megapixels`;
  if (width * height * bytesHeldPerPixel(picture) > MAX_UNPACKED_MB * 1e6)
    return `unpacks to over ${MAX_UNPACKED_MB} MB. Make it smaller, or save it as a plain JPEG`;
  if (Math.max(width, height) > MAX_SIDE) return `has a side of over ${MAX_SIDE} pixels`;
  return undefined;
}

export interface Picture {
  bytes: Buffer;
  /** Width over height. */
  aspect: number;
}

/** Decodes off the event loop, sets the picture upright on white, and drops its metadata. */
async function redraw(
  field: 'photo' | 'signature',
  bytes: Buffer,
  side: number,
  encode: (image: Sharp) => Sharp
): Promise<Picture> {
  const unreadable = (): never => {
    throw invalidField(
      field,
      faultText('The {file} is not a whole JPEG or PNG picture', { file: field })
    );
  };
  const image = sharp(bytes, { failOn: 'truncated', limitInputPixels: false });
  const fault = sizeFault(await image.metadata().catch(unreadable));
  if (fault) throw invalidField(field, `The ${field} ${fault}`);
  image
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#fff' });
  const { data, info } = await encode(image)
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  return { bytes: data, aspect: info.width / info.height };
}

export function preparePhoto(bytes: Buffer): Promise<Picture> {
  // Fitting the Huffman tables to each picture would double the time.
  return redraw('photo', bytes, POD_PHOTO_SIDE, (image) =>
    image.jpeg({ quality: 75, optimiseCoding: false })
  );
}

/** With no transparency left, the PDF takes this PNG as it is, without decoding it. */
export function prepareSignature(bytes: Buffer): Promise<Picture> {
  return redraw('signature', bytes, 800, (image) => image.toColourspace('b-w').png());
}
