import { Camera } from '@icons/Camera';
import { CameraOff } from '@icons/CameraOff';
import { Flashlight } from '@icons/Flashlight';
import { t } from '@lorrybook/domain/language/translate';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactNode, useRef, useState } from 'react';
import { Linking, Platform, useWindowDimensions } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  Pill,
  Row,
  Sheet,
  useAction,
} from '@/components/kit';
import { useLasting } from '@/features/sync/useLasting';
import { promptly } from '@/platform/promptly';

const ON_PHONE = Platform.OS !== 'web';

interface CameraSheetProps {
  /** The sheet closes once this resolves. */
  onTaken: (uri: string) => Promise<void>;
  onChooseFile: () => void;
  onClose: () => void;
}

export function CameraSheet({
  onTaken,
  onChooseFile,
  onClose,
}: CameraSheetProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const [permission, ask] = useCameraPermissions({ request: true });
  const [started, setStarted] = useState(false);
  const [broken, setBroken] = useState(false);
  // A browser reports the camera as ready before it has a picture, and the first frames are black.
  const isReady = useLasting(started, ON_PHONE ? 0 : 1_000);
  const [torch, setTorch] = useState(false);
  const { height } = useWindowDimensions();
  const shutter = useAction(async () => {
    if (!camera.current) return;
    const picture = await promptly(
      camera.current.takePictureAsync({
        quality: 0.8,
        imageType: 'jpg',
      })
    );
    await onTaken(picture.uri);
    onClose();
  });

  const refused = permission?.status === 'denied';
  const allow = (): unknown =>
    ON_PHONE && !permission?.canAskAgain ? Linking.openSettings() : ask();
  return (
    <Sheet title={t('Photo')} onClose={onClose}>
      {refused || broken ? (
        <EmptyState
          icon={CameraOff}
          title={refused ? t('The camera is not allowed') : t('The camera did not start')}
          message={t('You can also use a photo that is already on this device.')}
          action={refused ? { label: t('Allow camera'), onPress: allow } : undefined}
        />
      ) : (
        <>
          <Column
            height={height * 0.5}
            borderRadius="$block"
            overflow="hidden"
            backgroundColor="$card"
          >
            {permission?.granted && (
              <CameraView
                ref={camera}
                style={{ flex: 1 }}
                facing="back"
                enableTorch={torch}
                onCameraReady={() => setStarted(true)}
                onMountError={() => setBroken(true)}
              />
            )}
          </Column>
          <Row gap="$near">
            <Button
              grow
              size="large"
              icon={Camera}
              label={t('Capture')}
              disabled={!isReady}
              busy={shutter.busy}
              onPress={shutter.run}
            />
            {ON_PHONE && (
              <Pill
                icon={Flashlight}
                label={torch ? t('Switch the torch off') : t('Switch the torch on')}
                kind={torch ? 'primary' : 'secondary'}
                onPress={() => setTorch(!torch)}
              />
            )}
          </Row>
        </>
      )}
      <Button
        kind="plain"
        size="small"
        label={t('Choose a file')}
        onPress={onChooseFile}
      />
    </Sheet>
  );
}
