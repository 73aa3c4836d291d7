import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { receiveFile } from './share-file';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const LABEL = { name: 'bookings.csv', mimeType: 'text/csv' };
const file = new File(Paths.cache, LABEL.name);

function slowAnswer() {
  const { readable, writable } = new TransformStream();
  const writer = writable.getWriter();
  return {
    writer,
    send: (text: string) => writer.write(new TextEncoder().encode(text)),
    receiving: receiveFile(LABEL, { body: readable } as Response),
  };
}

test('a download is written to its file as it arrives, and shared when whole', async () => {
  const { writer, send, receiving } = slowAnswer();
  for (const piece of ['one,', 'two,', 'three']) await send(piece);
  expect(await file.text()).toMatch(/^one,/);
  await writer.close();
  await (await receiving)();
  expect(await file.text()).toBe('one,two,three');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: 'text/csv',
    dialogTitle: 'bookings.csv',
  });
});

test('a download that breaks off leaves no part of a file', async () => {
  const { writer, send, receiving } = slowAnswer();
  await send('one,');
  await writer.abort(new Error('Connection lost'));
  await expect(receiving).rejects.toThrow('Connection lost');
  expect(file.exists).toBe(false);
});
