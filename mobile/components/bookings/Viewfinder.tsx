import { CameraOff } from '@icons/CameraOff';
import { type PlainPhrase, t } from '@lorrybook/domain/language/translate';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Banner, Column } from '@/components/kit';
import { type CameraFault, QrCamera } from '@/platform/QrCamera';

/** A label counts again only after it has been out of view for this long. */
const OUT_OF_VIEW_MS = 2_000;

const FAULTS: Record<CameraFault, Record<'title' | 'message', PlainPhrase>> = {
  refused: {
    title: 'The camera is not allowed',
    message: 'Allow it in your settings, or type the number below.',
  },
  unavailable: {
    title: 'No camera is available',
    message: 'Type the number below, or use a USB scanner.',
  },
};

export function Viewfinder({ onCode }: { onCode: (text: string) => void }): ReactNode {
  const focused = useIsFocused();
  // On a small phone it leaves room for what was scanned, and for Done.
  const height = Math.min(280, useWindowDimensions().height / 3);
  const [fault, setFault] = useState<CameraFault | null>(null);
  const lastSeen = useRef(new Map<string, number>());
  const see = (text: string): void => {
    const now = performance.now();
    const before = lastSeen.current.get(text);
    lastSeen.current.set(text, now);
    if (before === undefined || now - before > OUT_OF_VIEW_MS) onCode(text);
  };
  if (fault) {
    return (
      <Banner
        title={t(FAULTS[fault].title)}
        message={t(FAULTS[fault].message)}
        icon={CameraOff}
        action={{ label: t('Retry'), onPress: () => setFault(null) }}
      />
    );
  }
  return (
    <Column
      role="img"
      aria-label={t('Camera')}
      position="relative"
      height={height}
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      borderRadius="$block"
      backgroundColor="$card"
    >
      {focused && <QrCamera onCode={see} onFault={setFault} />}
      <Column
        position="relative"
        width={height * 0.7}
        height={height * 0.7}
        borderWidth={3}
        borderRadius="$panel"
        borderColor="$marigold"
      />
    </Column>
  );
}
