import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { QrCamera } from './QrCamera';

let mockGranted = true;
jest.mock('expo-camera', () => {
  const { useCallback, useState } = require('react');
  const { View } = require('react-native');
  return {
    CameraView: (props) => <View testID="camera" {...props} />,
    useCameraPermissions() {
      const [permission, setPermission] = useState(null);
      const request = useCallback(async () => {
        setPermission({ granted: mockGranted });
        return { granted: mockGranted };
      }, []);
      return [permission, request];
    },
  };
});

async function open(granted) {
  mockGranted = granted;
  const heard = { onCode: jest.fn(), onFault: jest.fn() };
  render(<QrCamera {...heard} />);
  await act(async () => {});
  return heard;
}

test('once allowed, the camera passes on the text of a code', async () => {
  const { onCode, onFault } = await open(true);
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: 'PUN-26-1' });
  expect(onCode.mock.calls).toEqual([['PUN-26-1']]);
  expect(onFault).not.toHaveBeenCalled();
});

test('a refusal is reported, and no camera is started', async () => {
  const { onFault } = await open(false);
  expect(onFault.mock.calls).toEqual([['refused']]);
  expect(screen.queryByTestId('camera')).toBeNull();
});
