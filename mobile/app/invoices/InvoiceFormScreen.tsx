import { PackageCheck } from '@icons/PackageCheck';
import { MAX_INVOICE_LINES } from '@lorrybook/domain/invoices/status';
import { formatRupees } from '@lorrybook/domain/money';
import { countOf } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { v4 } from 'uuid';
import { createInvoice } from '@/actions/invoices';
import { CandidateCard } from '@/components/invoices/CandidateCard';
import { InvoiceReview } from '@/components/invoices/InvoiceReview';
import { OfflineNote } from '@/components/invoices/OfflineNote';
import {
  Banner,
  Body,
  Button,
  Heading,
  PagedList,
  Row,
  Screen,
  Spread,
  Strong,
  toastDone,
  useAction,
} from '@/components/kit';
import { mostForOneInvoice } from '@/features/invoices/invoice-choice';
import {
  type InvoiceChoice,
  type InvoiceStart,
  useInvoiceChoice,
} from '@/features/invoices/useInvoiceChoice';
import { messageOf } from '@/lib/errors';
import { useNav } from '@/navigation/useNav';
import { UnbilledScreen } from './UnbilledScreen';

function Review({ choice }: { choice: InvoiceChoice }): ReactNode {
  const { preview, chosenIds } = choice;
  return (
    <>
      {preview.error && (
        <Banner
          tone="fault"
          title="Could not work out the totals"
          message={messageOf(preview.error)}
          action={{ label: 'Retry', onPress: preview.refetch }}
        />
      )}
      {preview.data && <InvoiceReview preview={preview.data} choice={choice} />}
      {chosenIds.length >= MAX_INVOICE_LINES && (
        <Banner
          title={`An invoice holds ${MAX_INVOICE_LINES} consignments`}
          message="Any others stay unbilled, ready for the next one."
        />
      )}
    </>
  );
}

function ChoiceHeading({ choice }: { choice: InvoiceChoice }): ReactNode {
  const { candidates, chosenIds } = choice;
  const most = mostForOneInvoice(candidates.items, choice.basis);
  const hasAll = chosenIds.length >= most.length;
  return (
    <Row justifyContent="space-between" minHeight="$touch" marginBottom="$-near">
      <Heading aria-level={2}>Consignments</Heading>
      {candidates.items.length > 1 && (
        <Button
          kind="plain"
          size="small"
          label={hasAll ? 'Clear' : `Select all ${most.length}`}
          onPress={() => choice.choose(hasAll ? [] : most)}
        />
      )}
    </Row>
  );
}

function Saving({ id, choice }: { id: string; choice: InvoiceChoice }): ReactNode {
  const nav = useNav();
  const [asDraft, setAsDraft] = useState(false);
  const { chosenIds: consignmentIds, treatment, day } = choice;
  const preview = choice.isCurrent ? choice.preview.data : undefined;
  const save = useAction(async (draft: boolean) => {
    if (!preview) return;
    setAsDraft(draft);
    const { partyId } = preview;
    const { number } = await createInvoice({
      id,
      partyId,
      consignmentIds,
      treatment,
      draft,
      issuedAt: day ?? undefined,
    });
    toastDone(number ? `${number} issued` : 'Draft saved');
    nav.replace('InvoiceDetail', { id });
  });
  return (
    <>
      <OfflineNote />
      <Spread>
        <Body color="$inkSoft">{countOf(consignmentIds.length, 'consignment')}</Body>
        <Strong fontSize="$heading">
          {preview ? formatRupees(preview.totalPaise) : '—'}
        </Strong>
      </Spread>
      <Row gap="$near" flexWrap="wrap">
        <Button
          grow
          kind="secondary"
          label="Save as draft"
          disabled={!preview}
          busy={save.busy && asDraft}
          onPress={() => save.run(true)}
        />
        <Button
          grow
          label="Create Invoice"
          disabled={
            preview?.obstacle !== null || preview.dateFault !== null || day === null
          }
          busy={save.busy && !asDraft}
          onPress={() => save.run(false)}
        />
      </Row>
    </>
  );
}

function InvoiceForm(start: InvoiceStart): ReactNode {
  const nav = useNav();
  const [id] = useState(() => v4());
  const choice = useInvoiceChoice(start);
  const hasAny = choice.candidates.items.length > 0;
  return (
    <Screen
      title="New invoice"
      body="list"
      footer={hasAny && <Saving id={id} choice={choice} />}
    >
      <PagedList
        source={choice.candidates}
        keyOf={(candidate) => candidate.id}
        renderItem={(candidate) => (
          <CandidateCard candidate={candidate} choice={choice} />
        )}
        aside={hasAny && <Review choice={choice} />}
        header={hasAny && <ChoiceHeading choice={choice} />}
        empty={{
          icon: PackageCheck,
          title: 'Nothing to invoice',
          message: 'This payer has no unbilled consignments.',
          action: { label: 'Go back', kind: 'secondary', onPress: nav.back },
        }}
      />
    </Screen>
  );
}

export function InvoiceFormScreen(start: InvoiceStart): ReactNode {
  // An address with nothing to start from leads to the choice of a payer.
  return start.partyId || start.consignmentIds?.length ? (
    <InvoiceForm {...start} />
  ) : (
    <UnbilledScreen />
  );
}
