import { POD_PHOTO_SIDE } from '@lorrybook/domain/pods/calls';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { promptly } from './promptly';

async function shrink(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const whole = await context.renderAsync();
  const { width, height } = whole;
  if (Math.max(width, height) > POD_PHOTO_SIDE) {
    context.resize(
      width > height ? { width: POD_PHOTO_SIDE } : { height: POD_PHOTO_SIDE }
    );
  }
  const shrunk = await context.renderAsync();
  const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });
  // A camera's bitmap is tens of megabytes, which a cheap phone cannot spare for long.
  for (const held of [whole, shrunk, context]) held.release();
  return saved.uri;
}

/** A JPEG small enough to cross a 2G link. Gives its URI. */
export function shrinkPhoto(uri: string): Promise<string> {
  return promptly(shrink(uri));
}
