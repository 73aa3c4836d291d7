import { Info } from '@icons/Info';
import type { ReactNode } from 'react';
import { usePalette } from '@/theme/appearance';
import { TOUCH } from '@/theme/metrics';
import { type Tone, wash } from '@/theme/palette';
import { Button } from './Button';
import type { Icon } from './icon';
import { Column, Row } from './layout';
import { Caption, Strong } from './text';

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: Icon;
  action?: Action;
}

/** With less room than this beside the action, it goes under the words. */
const LEAST_FOR_WORDS = 200;

/** Says something that lasts, such as Offline. */
export function Banner({
  title,
  message,
  tone = 'waiting',
  icon: Glyph = Info,
  action,
}: BannerProps): ReactNode {
  const ink = usePalette()[tone];
  return (
    <Row
      role={tone === 'fault' ? 'alert' : 'status'}
      flexWrap="wrap"
      justifyContent="flex-end"
      minHeight={TOUCH}
      paddingHorizontal={12}
      borderRadius="$block"
      backgroundColor={wash(ink)}
    >
      <Row gap={10} flexGrow={1} flexBasis={LEAST_FOR_WORDS}>
        <Glyph size={20} color={ink} />
        <Column flex={1} paddingVertical={10}>
          <Strong color={tone === 'inkSoft' ? '$ink' : ink} fontSize={14} lineHeight={20}>
            {title}
          </Strong>
          {message ? (
            <Caption color={tone === 'inkSoft' ? ink : '$ink'}>{message}</Caption>
          ) : null}
        </Column>
      </Row>
      {action && (
        <Column marginRight={-12}>
          <Button kind="plain" size="small" {...action} />
        </Column>
      )}
    </Row>
  );
}
