import type { CallAnswer } from '@lorrybook/domain/api/call';
import { issueReceipt } from '@lorrybook/domain/bookings/issued';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { type Logo, logoCalls } from '@lorrybook/domain/company/logo';
import { lorryReceiptPaper } from '@lorrybook/domain/documents/lorry-receipt';
import type { Paper } from '@lorrybook/domain/documents/paper';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { Platform } from 'react-native';
import { read } from '@/api/client';
import { isOnline } from '@/api/connection';
import type { Membership } from '@/api/session';
import { chooseAction } from '@/components/kit';
import { printPaper, sharePaper } from '@/platform/print';

/** A browser's print dialog also saves a PDF, so only a phone has to ask. */
export async function printOrShare(paper: Paper): Promise<void> {
  if (Platform.OS === 'web') return printPaper(paper);
  const choice = await chooseAction({
    title: paper.title,
    actions: [{ label: 'Print' }, { label: 'Share as PDF' }],
  });
  if (choice !== null) await (choice === 0 ? printPaper : sharePaper)(paper);
}

/** Paper outlives the screen, so it gets the newest balance that can be had. */
export async function lorryReceiptOf(
  booking: ConsignmentDetail,
  { company, publicUrl }: Membership,
  saved: { money?: CallAnswer<typeof billingCalls.ofConsignment>; logo?: Logo } = {}
): Promise<Paper> {
  const input = { params: { id: booking.id } };
  const money =
    saved.money && !isOnline()
      ? saved.money
      : await read(billingCalls.ofConsignment, input);
  const issued =
    booking.issued ??
    issueReceipt(
      company,
      { ...booking, destBranch: null, logoId: null },
      money.receivedPaise
    );
  const id = issued.logoId;
  const logo =
    saved.logo ??
    (id && isOnline() ? await read(logoCalls.read, { query: { id } }) : null);
  return lorryReceiptPaper({
    booking,
    issued,
    money,
    logo: logo?.image ?? null,
    publicUrl,
  });
}
