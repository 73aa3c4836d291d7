import { CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

export type CameraFault = 'refused' | 'unavailable';

export interface QrCameraProps {
  /** Called many times a second, for as long as a code is in view. */
  onCode: (text: string) => void;
  onFault: (fault: CameraFault) => void;
}

/** Fills its parent with the back camera's picture, and reads the QR codes in it. */
export function QrCamera({ onCode, onFault }: QrCameraProps): ReactNode {
  const [permission, requestPermission] = useCameraPermissions({ get: false });
  useEffect(() => {
    requestPermission().then(
      ({ granted }) => granted || onFault('refused'),
      () => onFault('unavailable')
    );
  }, [requestPermission, onFault]);
  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={() => onFault('unavailable')}
    />
  );
}
