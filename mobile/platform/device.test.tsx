import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { credentialStore } from '@/api/credentials';
import { Button, useAction } from '@/components/kit';
import { toastFailure } from '@/components/kit/toast';
import { PhotoPicker } from '@/components/trips/PhotoPicker';
import { messageOf } from '@/lib/errors';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { printPaper, sharePaper } from './print';
import { DEVICE_PATIENCE_MS } from './promptly';

// The app's own parts against a stand-in phone, each of whose calls can work, refuse, fail or
// hang. Location and its permission are in features/sync/tracking.test.ts.

const mockPhone = {};
const fails = () => Promise.reject(new Error('It broke'));
const hangs = () => new Promise(() => {});
const NO_ANSWER = 'The device did not answer. Try again.';

jest.mock('expo-print', () => ({
  printToFileAsync: (options) => mockPhone.makePdf(options),
  printAsync: (options) => mockPhone.print(options),
}));
jest.mock('expo-sharing', () => ({ shareAsync: (uri) => mockPhone.share(uri) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: () => mockPhone.pick() }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: () => mockPhone.keychain(),
  setItemAsync: () => mockPhone.keychain(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {},
  ImageManipulator: {
    manipulate: (uri) => ({
      release() {},
      renderAsync: async () => ({
        release() {},
        saveAsync: async () => ({ uri: `${uri}.small` }),
      }),
    }),
  },
}));
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  return {
    useCameraPermissions: () => [mockPhone.cameraPermission, jest.fn()],
    CameraView({ ref, ...events }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: () => mockPhone.shoot() }));
      useEffect(() => void events[mockPhone.cameraEvent]?.());
      return null;
    },
  };
});
jest.mock('@/components/kit/sheet/Sheet', () => ({ Sheet: ({ children }) => children }));
jest.mock('@/components/kit/toast');

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Object.assign(mockPhone, {
    makePdf: jest.fn(async () => {
      const pdf = new File(Paths.cache, 'made.pdf');
      pdf.create({ overwrite: true });
      pdf.write('%PDF');
      return { uri: pdf.uri };
    }),
    print: jest.fn(async () => {}),
    share: jest.fn(async () => {}),
    pick: async () => ({ assets: [{ name: 'pod.jpg', uri: 'file:///pod.jpg' }] }),
    shoot: async () => ({ uri: 'file:///shot.jpg' }),
    cameraPermission: { granted: true, status: 'granted' },
    cameraEvent: 'onCameraReady',
  });
});
afterEach(() => jest.useRealTimers());

const show = (part) => render(<ThemeProvider>{part}</ThemeProvider>);
const toasts = () => toastFailure.mock.calls.map(([error]) => messageOf(error));

async function tap(label) {
  await act(
    async () => void fireEvent.press(screen.getByRole('button', { name: label }))
  );
  await act(() => jest.advanceTimersByTimeAsync(DEVICE_PATIENCE_MS));
}

const LABELS = {
  title: 'Labels',
  markup: '<p>PUN</p>',
  page: { widthMm: 100, heightMm: 50, marginMm: 2 },
};

function PaperButton({ label, act }) {
  const { run, busy } = useAction(() => act(LABELS));
  return <Button label={label} busy={busy} onPress={run} />;
}

describe('a paper', () => {
  beforeEach(() => {
    show(
      <>
        <PaperButton label="Print" act={printPaper} />
        <PaperButton label="Share" act={sharePaper} />
      </>
    );
  });

  test('is printed and shared at its own size, whatever the font scale', async () => {
    await tap('Print');
    await tap('Share');
    expect(mockPhone.makePdf).toHaveBeenCalledWith(
      expect.objectContaining({ width: 283, height: 142, textZoom: 100 })
    );
    expect(mockPhone.print).toHaveBeenCalledTimes(1);
    expect(await new File(mockPhone.share.mock.calls[0][0]).text()).toBe('%PDF');
    expect(toasts()).toEqual([]);
  });

  test.each([
    [
      'Print',
      'print',
      'is closed',
      () => Promise.reject({ code: 'ERR_PRINT_INCOMPLETE' }),
      [],
    ],
    ['Print', 'print', 'fails', fails, ['It broke']],
    ['Print', 'makePdf', 'fails', fails, ['It broke']],
    ['Print', 'makePdf', 'hangs', hangs, [NO_ANSWER]],
    ['Share', 'makePdf', 'hangs', hangs, [NO_ANSWER]],
    [
      'Share',
      'share',
      'is refused',
      () => Promise.reject(new Error('Not allowed')),
      ['Not allowed'],
    ],
    ['Share', 'share', 'fails', fails, ['It broke']],
  ])('%s can be tried again when %s %s', async (label, part, _, fault, said) => {
    mockPhone[part].mockImplementationOnce(fault);
    await tap(label);
    await tap(label);
    expect(mockPhone[part]).toHaveBeenCalledTimes(2);
    expect(toasts()).toEqual(said);
  });

  test.each([
    ['Print', 'print', 'Share', 'share'],
    ['Share', 'share', 'Print', 'print'],
  ])(
    'a %s dialog that stays open is no fault, and holds up nothing',
    async (label, part, other, otherPart) => {
      mockPhone[part] = hangs;
      await tap(label);
      await tap(other);
      expect(mockPhone[otherPart]).toHaveBeenCalledTimes(1);
      expect(toasts()).toEqual([]);
    }
  );
});

describe('a proof’s photo', () => {
  const onChange = jest.fn();
  const open = (offersFile) =>
    show(<PhotoPicker value="" onChange={onChange} offersFile={offersFile} />);

  test.each([
    ['fails', fails, 'It broke'],
    ['hangs', hangs, NO_ANSWER],
  ])('can be taken again when the shutter %s', async (_, fault, said) => {
    mockPhone.shoot = jest.fn(mockPhone.shoot).mockImplementationOnce(fault);
    open(false);
    for (const label of ['Take photo', 'Capture', 'Capture']) await tap(label);
    expect(toasts()).toEqual([said]);
    expect(onChange.mock.calls).toEqual([['file:///shot.jpg.small']]);
  });

  test.each([
    [
      'is refused',
      { cameraPermission: { status: 'denied' } },
      'The camera is not allowed',
    ],
    ['fails to start', { cameraEvent: 'onMountError' }, 'The camera did not start'],
    ['never starts', { cameraEvent: undefined }, 'Capture'],
    ['never hears about its permission', { cameraPermission: null }, 'Capture'],
  ])('can be a file when the camera %s', async (_, fault, shown) => {
    Object.assign(mockPhone, fault);
    open(false);
    await tap('Take photo');
    expect(screen.getByText(shown)).toBeTruthy();
    await tap('Choose a file');
    expect(onChange.mock.calls).toEqual([['file:///pod.jpg.small']]);
  });

  test.each([
    ['is closed', async () => ({ assets: null }), []],
    ['fails', fails, ['It broke']],
    ['hangs', hangs, []],
  ])('can come from the camera when the file picker %s', async (_, pick, said) => {
    mockPhone.pick = pick;
    open(true);
    for (const label of ['Choose a file', 'Take photo', 'Capture']) await tap(label);
    expect(toasts()).toEqual(said);
    expect(onChange.mock.calls).toEqual([['file:///shot.jpg.small']]);
  });
});

test.each([
  ['is locked', () => Promise.reject(new Error('Locked')), 'Locked'],
  ['fails', fails, 'It broke'],
  ['hangs', hangs, NO_ANSWER],
])(
  'a keychain that %s is a fault, and never taken for a sign-out',
  async (_, fault, said) => {
    mockPhone.keychain = fault;
    const tries = Promise.allSettled([
      credentialStore.read(),
      credentialStore.write({ token: 't' }),
    ]);
    await jest.advanceTimersByTimeAsync(DEVICE_PATIENCE_MS);
    expect((await tries).map(({ reason }) => reason.message)).toEqual([said, said]);
    mockPhone.keychain = async () => '{"token":"t"}';
    expect(await credentialStore.read()).toEqual({ token: 't' });
  }
);
