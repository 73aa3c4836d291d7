import { Directory, File, Paths } from 'expo-file-system';
import { queuedFiles, queuedFileUri } from './queued-files';

test('a queued photo survives the system emptying the cache folder', async () => {
  const camera = new Directory(Paths.cache, 'camera');
  camera.create();
  const shot = new File(camera, 'shot.jpg');
  shot.write('photo');
  await queuedFiles.keep('pod.jpg', shot.uri);
  camera.delete();

  expect(await (await queuedFiles.read('pod.jpg'))?.text()).toBe('photo');
  expect(await queuedFileUri('pod.jpg')).toBe(`${Paths.document.uri}outbox/pod.jpg`);
  await queuedFiles.remove('pod.jpg');
  expect(await queuedFiles.read('pod.jpg')).toBeUndefined();
});

test('a drawn signature is kept as its bytes', async () => {
  await queuedFiles.keep('signature.png', `data:image/png;base64,${btoa('drawn')}`);
  expect(await queuedFiles.list()).toEqual(['signature.png']);
  expect(await (await queuedFiles.read('signature.png'))?.text()).toBe('drawn');
});
