import { ArrowLeft } from '@icons/ArrowLeft';
import { t } from '@lorrybook/domain/language/translate';
import { type ReactNode, useContext } from 'react';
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

export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactNode {
  const { onBack, banner } = useContext(FrameContext);
  // Beside Back and the actions, a consignment number still has to fit on one line.
  const fit = onBack && {
    fontSize: TEXT.subtitle,
    lineHeight: LEADING.subtitle,
    letterSpacing: -0.4,
  };
  return (
    <Column gap="$near">
      {title ? (
        <Row gap="$near" minHeight="$control">
          {onBack && <Pill icon={ArrowLeft} label={t('Back')} onPress={onBack} />}
          <Column flex={1} paddingLeft={onBack ? '$tight' : 0}>
            <Title aria-level={1} numberOfLines={2} maxFontSizeMultiplier={1.1} {...fit}>
              {title}
            </Title>
            {subtitle ? <Caption numberOfLines={1}>{subtitle}</Caption> : null}
          </Column>
          {actions}
        </Row>
      ) : null}
      {banner}
    </Column>
  );
}
