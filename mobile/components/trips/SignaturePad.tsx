import { t } from '@lorrybook/domain/language/translate';
import { Image } from 'expo-image';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';
import { Button, Caption, Section } from '@/components/kit';
import { isSigned, pathOf, type Stroke } from '@/features/trips/strokes';
import { RADIUS, SPACE } from '@/theme/scale';

// Ink on paper in either theme, since this very picture goes into the PDF.
const PAPER = '#FFFFFF';
const INK = '#111111';
const GUIDE = '#5E5A55';
const HEIGHT = 180;

interface SignaturePadProps {
  /** The URI of the signature as a PNG, or '' while there is none. */
  value: string;
  onChange: (uri: string) => void;
  /** So that the screen can hold still under the finger. */
  onDrawing: (drawing: boolean) => void;
}

export function SignaturePad({
  value,
  onChange,
  onDrawing,
}: SignaturePadProps): ReactNode {
  const svg = useRef<Svg>(null);
  const [width, setWidth] = useState(0);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [drawing, setDrawing] = useState(false);

  const pen = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onBegin(({ x, y }) => {
          setDrawing(true);
          setStrokes((all) => [...all, [{ x, y }]]);
        })
        .onUpdate(({ x, y }) =>
          setStrokes((all) => [...all.slice(0, -1), [...(all.at(-1) ?? []), { x, y }]])
        )
        .onFinalize(() => setDrawing(false)),
    []
  );

  useEffect(() => onDrawing(drawing), [drawing, onDrawing]);
  const save = useEffectEvent((png: string) => onChange(`data:image/png;base64,${png}`));
  useEffect(() => {
    if (drawing || !isSigned(strokes)) return;
    let isCurrent = true;
    svg.current?.toDataURL((png) => isCurrent && save(png));
    return () => {
      isCurrent = false;
    };
  }, [drawing, strokes]);

  const isBlank = strokes.length === 0;
  return (
    <Section
      title={t('Signature')}
      action={
        <Button
          kind="plain"
          size="small"
          label={t('Clear')}
          spokenLabel={t('Clear signature')}
          disabled={isBlank && !value}
          onPress={() => {
            setStrokes([]);
            onChange('');
          }}
        />
      }
    >
      <GestureDetector gesture={pen}>
        <View
          role="img"
          aria-label={t('Signature pad')}
          collapsable={false}
          style={styles.pad}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg ref={svg} width={width} height={HEIGHT}>
            <Rect width={width} height={HEIGHT} fill={PAPER} />
            <Path
              d={strokes.map(pathOf).join('')}
              fill="none"
              stroke={INK}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
          {isBlank && value ? (
            <Image source={value} contentFit="contain" style={StyleSheet.absoluteFill} />
          ) : null}
          <View style={styles.guide}>
            <Caption color={GUIDE} textAlign="center" userSelect="none">
              {t('Receiver signs here')}
            </Caption>
          </View>
        </View>
      </GestureDetector>
    </Section>
  );
}

const styles = StyleSheet.create({
  pad: {
    height: HEIGHT,
    borderRadius: RADIUS.block,
    overflow: 'hidden',
    backgroundColor: PAPER,
  },
  guide: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    bottom: SPACE.easy,
    paddingTop: SPACE.tight,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: GUIDE,
    pointerEvents: 'none',
  },
});
