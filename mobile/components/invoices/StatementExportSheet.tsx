import { FileSpreadsheet } from '@icons/FileSpreadsheet';
import { FileText } from '@icons/FileText';
import type { Party } from '@lorrybook/domain/parties/calls';
import type { ReactNode } from 'react';
import { useMe } from '@/api/session';
import { Button, Row, Sheet, useAction } from '@/components/kit';
import { readStatementPaper, shareStatementCsv } from '@/features/invoices/exports';
import type { Period } from '@/features/invoices/periods';
import { sharePaper } from '@/platform/print';
import { PeriodChoice } from './PeriodChoice';

interface StatementExportSheetProps {
  party: Party;
  period: Period;
  onChange: (period: Period) => void;
  onClose: () => void;
}

export function StatementExportSheet({
  party,
  period,
  onChange,
  onClose,
}: StatementExportSheetProps): ReactNode {
  const { company } = useMe();
  const pdf = useAction(async () =>
    sharePaper(await readStatementPaper(company, party, period))
  );
  const csv = useAction(() => shareStatementCsv(party, period));
  return (
    <Sheet title="Share statement" onClose={onClose}>
      <PeriodChoice value={period} onChange={onChange} />
      <Row gap="$near">
        <Button
          grow
          kind="secondary"
          icon={FileSpreadsheet}
          label="CSV"
          busy={csv.busy}
          onPress={csv.run}
        />
        <Button grow icon={FileText} label="PDF" busy={pdf.busy} onPress={pdf.run} />
      </Row>
    </Sheet>
  );
}
