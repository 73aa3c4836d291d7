import type { Progress } from '@lorrybook/domain/tracking/journey';
import type { ReactNode } from 'react';
import { Caption, Column, ProgressBar, Row } from '@/components/kit';
import { progressLabel } from '@/features/tracking/wording';

export function ProgressLine({ progress }: { progress: Progress }): ReactNode {
  return (
    <Column gap="$close">
      <ProgressBar label="Estimated progress" share={progress.share} tone="moving" />
      <Row justifyContent="space-between" gap="$apart">
        <Caption color="$ink">{progressLabel(progress)}</Caption>
        <Caption flexShrink={0}>Estimate</Caption>
      </Row>
    </Column>
  );
}
