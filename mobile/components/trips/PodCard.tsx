import { Download } from '@icons/Download';
import { callUrl } from '@lorrybook/domain/api/url';
import { formatPhone } from '@lorrybook/domain/india/phone';
import { formatRupees } from '@lorrybook/domain/money';
import { type Pod, podCalls } from '@lorrybook/domain/pods/calls';
import { describeLoss } from '@lorrybook/domain/pods/condition';
import { formatInstant } from '@lorrybook/domain/time';
import { Image } from 'expo-image';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { API_URL } from '@/api/address';
import { currentToken } from '@/api/client';
import { downloadPod } from '@/api/trips';
import { MoneyReceiptButton } from '@/components/counter/MoneyReceiptButton';
import {
  Button,
  Caption,
  Card,
  Column,
  Row,
  Strong,
  useAction,
  usePalette,
} from '@/components/kit';
import { RADIUS, SIZE } from '@/theme/scale';

interface PodPictureProps {
  id: string;
  part: 'photo' | 'signature';
  token: string | undefined;
}

function PodPicture({ id, part, token }: PodPictureProps): ReactNode {
  const { raised } = usePalette();
  const source = useMemo(
    () =>
      token && {
        uri: API_URL + callUrl(podCalls.file, { params: { id, part } }),
        headers: { Authorization: `Bearer ${token}` },
      },
    [id, part, token]
  );
  const isPhoto = part === 'photo';
  return (
    <Image
      source={source}
      accessibilityLabel={isPhoto ? 'Photo at delivery' : 'Receiver’s signature'}
      contentFit={isPhoto ? 'cover' : 'contain'}
      // Nothing of one company's may stay on a shared phone after signing out.
      cachePolicy="memory"
      style={{
        flex: 1,
        height: SIZE.picture,
        borderRadius: RADIUS.inner,
        backgroundColor: isPhoto ? raised : '#FFFFFF',
      }}
    />
  );
}

interface PodCardProps {
  pod: Pod;
  number: string;
  /** When the server last gave this proof, and so when the token was last known to be good. */
  fetchedAt: number;
}

export function PodCard({ pod, number, fetchedAt }: PodCardProps): ReactNode {
  const [token, setToken] = useState<string>();
  useEffect(() => {
    if (fetchedAt) currentToken().then(setToken, console.warn);
  }, [fetchedAt]);
  const download = useAction(() => downloadPod(pod, number));
  const loss = describeLoss(pod);
  return (
    <Card gap="$apart">
      <Column gap="$hair">
        <Strong>Received by {pod.receiverName}</Strong>
        <Caption>
          {[
            formatInstant(pod.at),
            pod.city,
            pod.receiverPhone && formatPhone(pod.receiverPhone),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Caption>
        <Caption>
          Recorded by {pod.byName}
          {pod.collectedPaise > 0 &&
            `, who collected ${formatRupees(pod.collectedPaise)}`}
        </Caption>
        {loss ? <Caption color="$waiting">{loss}</Caption> : null}
        {pod.remark ? <Caption color="$ink">{pod.remark}</Caption> : null}
      </Column>
      <Row gap="$near">
        {pod.photoPath && <PodPicture id={pod.id} part="photo" token={token} />}
        {pod.signaturePath && <PodPicture id={pod.id} part="signature" token={token} />}
      </Row>
      <Button
        kind="secondary"
        icon={Download}
        label="Download POD"
        busy={download.busy}
        onPress={download.run}
      />
      {pod.receiptId && <MoneyReceiptButton id={pod.receiptId} kind="secondary" />}
    </Card>
  );
}
