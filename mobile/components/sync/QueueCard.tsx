import type { ReactNode } from 'react';
import {
  Badge,
  Body,
  Button,
  type ButtonProps,
  Caption,
  Card,
  Column,
  confirm,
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
  detail: string;
  state: QueueState;
  reason?: string;
  onFix?: () => void;
  onRetry: () => Promise<void>;
  onSetAside?: () => Promise<void>;
  onDiscard: () => Promise<void>;
}

/** One thing that has not reached the server. */
export function QueueCard(props: QueueCardProps): ReactNode {
  const { title, detail, state, reason, onFix } = props;
  const retry = useAction(props.onRetry);
  const setAside = useAction(async () => props.onSetAside?.());
  const isParked = state === 'refused' || state === 'aside';
  const discard = useAction(async () => {
    const sure = await confirm({
      title: 'Discard this for good?',
      message: `“${title}” is only on this device. It will be deleted and never sent.`,
      action: 'Discard',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (sure) await props.onDiscard();
  });
  const button = (label: string): Omit<ButtonProps, 'onPress'> => ({
    label,
    spokenLabel: `${label} ${title}`,
    size: 'small',
  });

  return (
    <Card>
      <Row gap="$near" alignItems="flex-start">
        <Strong flex={1}>{title}</Strong>
        <Badge {...BADGES[state]} />
      </Row>
      {reason ? (
        <Body color={state === 'refused' ? '$fault' : '$inkSoft'}>{reason}</Body>
      ) : null}
      <Row gap="$near">
        <Caption flex={1}>{detail}</Caption>
        {!isParked && (
          <Column margin="$-apart">
            <PressableRow aria-label={`Discard ${title}`} onPress={() => discard.run()}>
              <Row minHeight="$touch" paddingHorizontal="$apart">
                <Caption fontFamily="$bold">Discard</Caption>
              </Row>
            </PressableRow>
          </Column>
        )}
      </Row>
      {state === 'stuck' && (
        <Button {...button('Set aside')} kind="secondary" onPress={setAside.run} />
      )}
      {isParked && (
        <Row gap="$near" flexWrap="wrap" paddingTop="$tight">
          {onFix && <Button {...button('Fix')} grow onPress={onFix} />}
          <Button {...button('Retry')} grow kind="secondary" onPress={retry.run} />
          <Button {...button('Discard')} grow kind="danger" onPress={discard.run} />
        </Row>
      )}
    </Card>
  );
}
