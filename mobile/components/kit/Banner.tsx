import { Info } from '@icons/Info';
import type { ReactNode } from 'react';
import { usePalette } from '@/theme/appearance';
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
      minHeight="$touch"
      paddingHorizontal="$apart"
      borderRadius="$block"
      backgroundColor={wash(ink)}
    >
      <Row gap="$easy" flexGrow={1} flexBasis={LEAST_FOR_WORDS}>
        <Glyph size="$icon" color={ink} />
        <Column flex={1} paddingVertical="$easy">
          <Strong
            color={tone === 'inkSoft' ? '$ink' : ink}
            fontSize="$small"
            lineHeight="$small"
          >
            {title}
          </Strong>
          {message ? (
            <Caption color={tone === 'inkSoft' ? ink : '$ink'}>{message}</Caption>
          ) : null}
        </Column>
      </Row>
      {action && (
        <Column marginRight="$-apart">
          <Button kind="plain" size="small" {...action} />
        </Column>
      )}
    </Row>
  );
}
