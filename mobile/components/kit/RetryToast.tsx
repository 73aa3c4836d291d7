import { CircleAlert } from '@icons/CircleAlert';
import { X } from '@icons/X';
import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/theme/scale';
import { Button } from './Button';
import { Column, Row } from './layout';
import { Pill } from './Pill';
import { useIsTopLayer } from './sheet/layers';
import { Body } from './text';
import { useRetryOffer, withdrawRetryOffer } from './toast';

/**
 * The system's toasts hold no button and no long sentence, so this one is ours. The app and
 * each open sheet mount one, and only the topmost shows.
 */
export function RetryToast(): ReactNode {
  const { offer } = useRetryOffer();
  const { top } = useSafeAreaInsets();
  const onTop = useIsTopLayer();
  if (!offer || !onTop) return null;

  const retry = (): void => {
    withdrawRetryOffer();
    offer.retry?.();
  };
  return (
    <Column
      position="absolute"
      top={top + SPACE.near}
      left="$margin"
      right="$margin"
      alignItems="center"
      pointerEvents="box-none"
    >
      <Row
        role="alert"
        width="100%"
        maxWidth="$dialog"
        paddingLeft="$inset"
        borderRadius="$block"
        borderWidth={1}
        borderColor="$fault"
        backgroundColor="$card"
      >
        <CircleAlert size="$icon" color="$fault" />
        <Body
          flex={1}
          fontSize="$small"
          lineHeight="$small"
          paddingVertical="$apart"
          paddingLeft="$easy"
        >
          {offer.message}
        </Body>
        {offer.retry && (
          <Button kind="plain" size="small" label={t('Retry')} onPress={retry} />
        )}
        <Pill kind="plain" icon={X} label={t('Dismiss')} onPress={withdrawRetryOffer} />
      </Row>
    </Column>
  );
}
