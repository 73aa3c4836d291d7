import type { TaxTreatment } from '@lorrybook/domain/company/settings';
import {
  billingCalls,
  type UnbilledFilter,
} from '@lorrybook/domain/invoices/billing-calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import type { InvoicePreview } from '@lorrybook/domain/invoices/record';
import { MAX_INVOICE_LINES } from '@lorrybook/domain/invoices/status';
import type { Day } from '@lorrybook/domain/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useCall, usePages } from '@/api/queries';
import type { PagedSource } from '@/components/kit';
import {
  type Basis,
  type Candidate,
  candidatesOf,
  mostForOneInvoice,
} from './invoice-choice';
import type { InvoiceDay } from './invoice-day';

/** An invoice starts from some consignments, or from all that a payer has unbilled. */
export type InvoiceStart = {
  consignmentIds?: string[];
  partyId?: string;
  treatment?: TaxTreatment;
  upTo?: UnbilledFilter['upTo'];
  status?: UnbilledFilter['status'];
  gstin?: UnbilledFilter['gstin'];
  issuedAt?: Day;
};

export interface InvoiceChoice {
  candidates: PagedSource<Candidate>;
  chosenIds: string[];
  /** Of the chosen consignments. No other can join them. */
  basis: Basis | undefined;
  partyId: string | undefined;
  treatment: TaxTreatment | undefined;
  day: InvoiceDay;
  preview: UseQueryResult<InvoicePreview>;
  /** Whether the preview is of exactly what is chosen. */
  isCurrent: boolean;
  choose: (ids: string[]) => void;
  chooseParty: (id: string) => void;
  chooseDay: (day: Day | null) => void;
  chooseTreatment: (treatment: TaxTreatment) => void;
}

export function useInvoiceChoice(start: InvoiceStart): InvoiceChoice {
  const { upTo, status, gstin } = start;
  const [day, chooseDay] = useState<InvoiceDay>(start.issuedAt);
  const [openedIds, setOpenedIds] = useState(start.consignmentIds ?? []);
  const [pickedPartyId, setPartyId] = useState(start.partyId);
  const [pickedIds, choose] = useState<string[] | null>(null);
  const [treatment, chooseTreatment] = useState(start.treatment);

  const opened = useCall(
    invoiceCalls.preview,
    { body: { consignmentIds: openedIds, partyId: pickedPartyId } },
    { enabled: openedIds.length > 0, saved: false, keepPrevious: true }
  );
  const partyId = pickedPartyId ?? opened.data?.partyId;
  const unbilled = usePages(
    billingCalls.consignments,
    {
      params: { id: partyId ?? '' },
      query: { upTo, status, gstin, limit: MAX_INVOICE_LINES },
    },
    { enabled: partyId !== undefined, saved: false }
  );

  const items = candidatesOf(opened.data, unbilled.items);
  const wanted = new Set(
    pickedIds ?? (openedIds.length > 0 ? openedIds : mostForOneInvoice(items))
  );
  // One that another clerk bills meanwhile leaves the list, and so the invoice.
  const chosen = items.filter(({ id }) => wanted.has(id));
  const chosenIds = chosen.map(({ id }) => id);
  const preview = useCall(
    invoiceCalls.preview,
    {
      body: {
        consignmentIds: chosenIds,
        partyId: pickedPartyId,
        treatment,
        issuedAt: day ?? undefined,
      },
    },
    { enabled: chosenIds.length > 0, saved: false, keepPrevious: true }
  );

  const { error, fetchStatus, isPending, refetch } =
    openedIds.length > 0 && !opened.data ? opened : unbilled;
  return {
    // Every page stays loaded and fresh, since rows out of view may be on the invoice.
    candidates: {
      ...unbilled,
      error,
      fetchStatus,
      isPending,
      refetch,
      items,
      onTopRow: undefined,
    },
    chosenIds,
    basis: chosen[0],
    partyId,
    treatment,
    preview,
    isCurrent:
      chosenIds.length > 0 && preview.data !== undefined && !preview.isPlaceholderData,
    choose,
    chooseParty: (id) => {
      // The chosen consignments go along to the other party.
      if (chosenIds.length > 0) setOpenedIds(chosenIds);
      setPartyId(id);
      choose(null);
    },
    chooseTreatment,
    day,
    chooseDay,
  };
}
