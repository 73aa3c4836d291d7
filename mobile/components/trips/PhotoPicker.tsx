import { Camera } from '@icons/Camera';
import { FileImage } from '@icons/FileImage';
import { invalidField } from '@lorrybook/domain/api/problem';
import { faultText, t } from '@lorrybook/domain/language/translate';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { Button, Column, Row, useAction, usePalette } from '@/components/kit';
import { shrinkPhoto } from '@/platform/photo';
import { pickDocument } from '@/platform/pick-document';
import { RADIUS, SIZE } from '@/theme/scale';
import { CameraSheet } from './CameraSheet';

interface PhotoPickerProps {
  /** The URI of the photo, or '' while there is none. */
  value: string;
  onChange: (uri: string) => void;
  /** A signed paper mostly reaches the office as a file. */
  offersFile: boolean;
}

export function PhotoPicker({
  value,
  onChange,
  offersFile,
}: PhotoPickerProps): ReactNode {
  const { card } = usePalette();
  const [cameraOpen, setCameraOpen] = useState(false);
  const file = useAction(async () => {
    const picked = await pickDocument(['image/*']);
    if (!picked) return;
    // Not sooner: iOS shows the picker on top of the sheet, and would close the two together.
    setCameraOpen(false);
    const shrunk = await shrinkPhoto(picked.uri).catch(() => {
      throw invalidField(
        'photo',
        faultText('{name} is not a picture that can be read.', { name: picked.name })
      );
    });
    onChange(shrunk);
  });
  return (
    <Row gap="$near" alignItems="stretch">
      {value ? (
        <Image
          source={value}
          accessibilityLabel={t('The photo')}
          contentFit="contain"
          style={{
            width: SIZE.cellLg,
            minHeight: SIZE.photo,
            borderRadius: RADIUS.block,
            backgroundColor: card,
          }}
        />
      ) : null}
      <Column flex={1} gap="$near" justifyContent="center">
        <Button
          kind="secondary"
          size={value || offersFile ? 'regular' : 'large'}
          icon={Camera}
          label={value ? t('Retake') : t('Take photo')}
          busy={file.busy && !offersFile}
          onPress={() => setCameraOpen(true)}
        />
        {offersFile && (
          <Button
            kind="secondary"
            icon={FileImage}
            label={t('Choose a file')}
            busy={file.busy}
            onPress={file.run}
          />
        )}
      </Column>
      {cameraOpen && (
        <CameraSheet
          onTaken={async (uri) => onChange(await shrinkPhoto(uri))}
          onChooseFile={file.run}
          onClose={() => setCameraOpen(false)}
        />
      )}
    </Row>
  );
}
