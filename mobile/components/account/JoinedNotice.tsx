import { t } from '@lorrybook/domain/language/translate';
import { type ReactNode, useContext } from 'react';
import { useMe, useSession } from '@/api/session';
import { Button, Card, Row, Strong, useAction } from '@/components/kit';
import { FrameContext } from '@/components/kit/frame';
import { askToLeave } from '@/features/account/leaving';

/** Anyone can invite any address, so someone whom signing in has joined up is told whose it is. */
export function JoinedNotice(): ReactNode {
  const { company } = useMe();
  const { justJoined } = useSession();
  const leave = useAction(() => askToLeave(company.name));
  // It waits on the tabs' own screens, since a form needs the room.
  const { onBack } = useContext(FrameContext);
  if (!justJoined || onBack) return null;
  return (
    <Card role="status">
      <Strong>{t('You have joined {company}', { company: company.name })}</Strong>
      <Row gap="$near" flexWrap="wrap">
        <Button
          grow
          size="small"
          kind="secondary"
          label={t('Not my company')}
          busy={leave.busy}
          onPress={leave.run}
        />
        <Button
          grow
          size="small"
          label={t("That's right")}
          onPress={() => useSession.setState({ justJoined: false })}
        />
      </Row>
    </Card>
  );
}
