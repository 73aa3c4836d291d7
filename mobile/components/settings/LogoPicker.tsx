import { FileImage } from '@icons/FileImage';
import { invalidField } from '@lorrybook/domain/api/problem';
import { logoCalls } from '@lorrybook/domain/company/logo';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { saveLogo } from '@/actions/company';
import { useCall } from '@/api/queries';
import { Button, Column, Row, toastDone, useAction } from '@/components/kit';
import { shrinkLogo } from '@/platform/photo';
import { pickDocument } from '@/platform/pick-document';
import { SIZE } from '@/theme/scale';

/** A logo is saved as soon as it is chosen. */
export function LogoPicker(): ReactNode {
  const image = useCall(logoCalls.read, { query: {} }, { saved: false }).data?.image;
  const choose = useAction(async () => {
    const picked = await pickDocument(['image/*']);
    if (!picked) return;
    const shrunk = await shrinkLogo(picked.uri).catch(() => {
      throw invalidField('image', `${picked.name} is not a picture that can be read.`);
    });
    await saveLogo({ image: shrunk });
    toastDone('Logo saved');
  });
  const remove = useAction(() => saveLogo({ image: null }));
  return (
    <Row gap="$apart">
      {image ? (
        // As on paper, in either theme.
        <Column padding="$near" borderRadius="$inner" backgroundColor="#FFFFFF">
          <Image
            source={image}
            accessibilityLabel="The logo"
            contentFit="contain"
            style={{ width: SIZE.qr, height: SIZE.qr }}
          />
        </Column>
      ) : null}
      <Column flex={1} gap="$near">
        <Button
          kind="secondary"
          icon={FileImage}
          label={image ? 'Change logo' : 'Choose a logo'}
          busy={choose.busy}
          onPress={choose.run}
        />
        {image ? (
          <Button
            kind="plain"
            label="Remove logo"
            busy={remove.busy}
            onPress={remove.run}
          />
        ) : null}
      </Column>
    </Row>
  );
}
