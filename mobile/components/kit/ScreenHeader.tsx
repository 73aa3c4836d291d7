import { ArrowLeft } from '@icons/ArrowLeft';
import { t } from '@lorrybook/domain/language/translate';
import { type ReactNode, useContext, useState } from 'react';
import { LEADING, TEXT } from '@/theme/scale';
import { FrameContext } from './frame';
import { Column, Row } from './layout';
import { Pill } from './Pill';
import { Caption, Title } from './text';

export interface ScreenHeaderProps {
  /** Left out by a screen that draws its own opening, such as Welcome. */
  title?: string;
  subtitle?: string;
  /** `Pill` buttons, at the right of the title. */
  actions?: ReactNode;
}

const MOST_ZOOM = 1.1;
/** In ems, the mean width of the capitals and digits of a wide number plate. */
const CAPITAL_WIDTH = 0.78;

/** Beside Back and the actions, a consignment number still has to fit on one line. */
const BESIDE_BACK = {
  fontSize: TEXT.subtitle,
  lineHeight: LEADING.subtitle,
  letterSpacing: -0.4,
};

/** A plate has nowhere to break, so it shrinks to the room that it has. */
function PlateTitle({ plate }: { plate: string }): ReactNode {
  const [room, setRoom] = useState(0);
  const fitting = Math.floor(room / (plate.length * CAPITAL_WIDTH * MOST_ZOOM));
  return (
    <Column onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <Title
        aria-level={1}
        maxFontSizeMultiplier={MOST_ZOOM}
        {...BESIDE_BACK}
        fontSize={Math.min(TEXT.subtitle, fitting || TEXT.subtitle)}
      >
        {plate}
      </Title>
    </Column>
  );
}

export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactNode {
  const { onBack, banner } = useContext(FrameContext);
  return (
    <Column gap="$near">
      {title ? (
        <Row gap="$near" minHeight="$control">
          {onBack && <Pill icon={ArrowLeft} label={t('Back')} onPress={onBack} />}
          <Column flex={1} paddingLeft={onBack ? '$tight' : 0}>
            {/^[A-Z\d]+$/.test(title) ? (
              <PlateTitle plate={title} />
            ) : (
              <Title
                aria-level={1}
                numberOfLines={2}
                maxFontSizeMultiplier={MOST_ZOOM}
                {...(onBack && BESIDE_BACK)}
              >
                {title}
              </Title>
            )}
            {subtitle ? <Caption numberOfLines={1}>{subtitle}</Caption> : null}
          </Column>
          {actions}
        </Row>
      ) : null}
      {banner}
    </Column>
  );
}
