import type { ReactNode } from 'react';
import { useMe, useSession } from '@/api/session';
import { Button, Card, Row, Strong, useAction } from '@/components/kit';
import { askToLeave } from '@/features/account/leaving';

/** Anyone can invite any address, so someone whom signing in has joined up is told whose it is. */
export function JoinedNotice(): ReactNode {
  const { company } = useMe();
  const { justJoined } = useSession();
  const leave = useAction(() => askToLeave(company.name));
  if (!justJoined) return null;
  return (
    <Card role="status">
      <Strong>You have joined {company.name}</Strong>
      <Row gap="$near" flexWrap="wrap">
        <Button
          grow
          size="small"
          kind="secondary"
          label="Not my company"
          busy={leave.busy}
          onPress={leave.run}
        />
        <Button
          grow
          size="small"
          label="That's right"
          onPress={() => useSession.setState({ justJoined: false })}
        />
      </Row>
    </Card>
  );
}
