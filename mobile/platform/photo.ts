import { LOGO_SIDE } from '@lorrybook/domain/company/logo';
import { POD_PHOTO_SIDE } from '@lorrybook/domain/pods/calls';
import {
  ImageManipulator,
  type ImageResult,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';
import { promptly } from './promptly';

async function shrink(
  uri: string,
  side: number,
  options: SaveOptions
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const whole = await context.renderAsync();
  const { width, height } = whole;
  if (Math.max(width, height) > side) {
    context.resize(width > height ? { width: side } : { height: side });
  }
  const shrunk = await context.renderAsync();
  const saved = await shrunk.saveAsync(options);
  // A camera's bitmap is tens of megabytes, which a cheap phone cannot spare for long.
  for (const held of [whole, shrunk, context]) held.release();
  return saved;
}

/** A JPEG small enough to cross a 2G link. Gives its URI. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const options = { format: SaveFormat.JPEG, compress: 0.7 };
  return (await promptly(shrink(uri, POD_PHOTO_SIDE, options))).uri;
}

/** A small PNG, which keeps a clear background, as a data URI. */
export async function shrinkLogo(uri: string): Promise<string> {
  const options = { format: SaveFormat.PNG, base64: true };
  return `data:image/png;base64,${(await promptly(shrink(uri, LOGO_SIDE, options))).base64}`;
}
