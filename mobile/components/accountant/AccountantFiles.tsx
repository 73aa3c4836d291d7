import { Download } from '@icons/Download';
import {
  type AccountantFile,
  accountantFileCalls,
  accountantFileLabel,
} from '@lorrybook/domain/accountant/calls';
import type { Month } from '@lorrybook/domain/invoices/months';
import type { ReactNode } from 'react';
import { download } from '@/api/download';
import { Group, LinkRow, useAction } from '@/components/kit';
import { useNav } from '@/navigation/useNav';

interface AccountantFilesProps {
  month: Month;
  gstin: string | undefined;
  /** A month with no documents has no return to upload, but may have receipts. */
  hasDocuments: boolean;
}

export function AccountantFiles({
  month,
  gstin,
  hasDocuments,
}: AccountantFilesProps): ReactNode {
  const nav = useNav();
  const share = useAction((file: AccountantFile) =>
    download(
      accountantFileCalls[file],
      { params: { month }, query: { gstin } },
      accountantFileLabel(file, month, gstin)
    )
  );
  const fileRow = (file: AccountantFile, label: string, detail: string): ReactNode => (
    <LinkRow
      label={label}
      detail={detail}
      disabled={share.busy}
      trailing={<Download size="$icon" color="$marigold" />}
      onPress={() => share.run(file)}
    />
  );
  return (
    <Group title="For the accountant">
      {hasDocuments && fileRow('gstr1', 'GSTR-1 as JSON', 'To upload on the GST portal')}
      {fileRow('tally', 'Tally file', 'Sales, notes, receipts, refunds and TDS')}
      <LinkRow label="Tally ledger names" onPress={() => nav.go('TallyLedgers')} />
      <LinkRow label="TDS register" onPress={() => nav.go('TdsRegister')} />
    </Group>
  );
}
