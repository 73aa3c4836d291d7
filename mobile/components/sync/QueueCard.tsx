import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import {
  Badge,
  Body,
  Button,
  type ButtonProps,
  Caption,
  Card,
  Column,
  PressableRow,
  Row,
  Strong,
  useAction,
} from '@/components/kit';

const BADGES = {
  waiting: { label: 'Waiting', tone: 'waiting' },
  held: { label: 'On hold', tone: 'inkSoft' },
  stuck: { label: 'Stuck', tone: 'fault' },
  aside: { label: 'Set aside', tone: 'fault' },
  refused: { label: 'Refused', tone: 'fault' },
} as const;
export type QueueState = keyof typeof BADGES;

interface QueueCardProps {
  title: string;
  /** What tells it from others with the same title. */
  about?: string;
  detail: string;
  state: QueueState;
  reason?: string;
  onFix?: () => void;
  onRetry: () => Promise<void>;
  onSetAside?: () => Promise<void>;
  /** Asks first. */
  onDiscard: () => Promise<unknown>;
}

/** One thing that has not reached the server. */
export function QueueCard(props: QueueCardProps): ReactNode {
  const { title, about, detail, state, reason, onFix } = props;
  const retry = useAction(props.onRetry);
  const setAside = useAction(async () => props.onSetAside?.());
  const isParked = state === 'refused' || state === 'aside';
  const discard = useAction(props.onDiscard);
  const { label, tone } = BADGES[state];
  const button = (label: string): Omit<ButtonProps, 'onPress'> => ({
    label,
    spokenLabel: `${label} ${title}`,
    size: 'small',
  });

  return (
    <Card>
      <Row gap="$near" alignItems="flex-start">
        <Strong flex={1}>{title}</Strong>
        <Badge label={t(label)} tone={tone} />
      </Row>
      {about ? <Caption color="$ink">{about}</Caption> : null}
      {reason ? (
        <Body color={state === 'refused' ? '$fault' : '$inkSoft'}>{reason}</Body>
      ) : null}
      <Row gap="$near">
        <Caption flex={1}>{detail}</Caption>
        {!isParked && (
          <Column margin="$-apart">
            <PressableRow
              aria-label={`${t('Discard')} ${title}`}
              onPress={() => discard.run()}
            >
              <Row minHeight="$touch" paddingHorizontal="$apart">
                <Caption fontFamily="$bold">{t('Discard')}</Caption>
              </Row>
            </PressableRow>
          </Column>
        )}
      </Row>
      {state === 'stuck' && props.onSetAside && (
        <Button {...button(t('Set aside'))} kind="secondary" onPress={setAside.run} />
      )}
      {isParked && (
        <Row gap="$near" flexWrap="wrap" paddingTop="$tight">
          {onFix && <Button {...button(t('Fix'))} grow onPress={onFix} />}
          <Button {...button(t('Retry'))} grow kind="secondary" onPress={retry.run} />
          <Button {...button(t('Discard'))} grow kind="danger" onPress={discard.run} />
        </Row>
      )}
    </Card>
  );
}
