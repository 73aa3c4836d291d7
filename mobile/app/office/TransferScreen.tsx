import { Contact } from '@icons/Contact';
import { Download } from '@icons/Download';
import { Hash } from '@icons/Hash';
import { IndianRupee } from '@icons/IndianRupee';
import { Package } from '@icons/Package';
import { ReceiptText } from '@icons/ReceiptText';
import { Tags } from '@icons/Tags';
import type { Branch } from '@lorrybook/domain/company/branches';
import { type ExportKind, transferCalls } from '@lorrybook/domain/transfer/calls';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { serverToday } from '@/api/clock';
import { download } from '@/api/download';
import { BranchSheet } from '@/components/bookings/BranchPicker';
import {
  Columns,
  Group,
  type Icon,
  LinkRow,
  Pane,
  Screen,
  useAction,
  usePalette,
} from '@/components/kit';
import { NextNumberSheet } from '@/components/office/NextNumberSheet';
import { csvLabel } from '@/features/office/share-csv';
import { useNav } from '@/navigation/useNav';

function ExportRow({ kind, icon }: { kind: ExportKind; icon: Icon }): ReactNode {
  const { inkSoft } = usePalette();
  const { run, busy } = useAction(() =>
    download(
      transferCalls.export,
      { params: { kind } },
      csvLabel(`${kind} ${serverToday()}`)
    )
  );
  return (
    <LinkRow
      icon={icon}
      label={`Export ${kind}`}
      disabled={busy}
      trailing={
        busy ? (
          <ActivityIndicator color={inkSoft} />
        ) : (
          <Download size="$iconSmall" color="$inkSoft" />
        )
      }
      onPress={run}
    />
  );
}

export function TransferScreen(): ReactNode {
  const nav = useNav();
  const [choosing, setChoosing] = useState(false);
  const [branch, setBranch] = useState<Branch>();
  return (
    <Screen title="Import and export">
      <Columns>
        <Pane>
          <Group title="Moving in">
            <LinkRow
              icon={Hash}
              label="Next consignment number"
              detail="Go on from each branch's paper book"
              onPress={() => setChoosing(true)}
            />
            <LinkRow
              icon={ReceiptText}
              label="Next invoice number"
              detail="In the tax and invoice settings"
              onPress={() => nav.go('TaxSettings')}
            />
            <LinkRow
              icon={Contact}
              label="Import parties"
              detail="With their opening balances"
              onPress={() => nav.go('ImportParties')}
            />
            <LinkRow
              icon={Package}
              label="Import bookings"
              detail="Goods that are still to be sent"
              onPress={() => nav.go('ImportBookings')}
            />
            <LinkRow
              icon={Tags}
              label="Import rates"
              detail="The rate card, lane by lane"
              onPress={() => nav.go('ImportRates')}
            />
          </Group>
        </Pane>
        <Pane>
          <Group
            title="Your records"
            note="Each is one CSV file that opens in any spreadsheet."
          >
            <ExportRow kind="parties" icon={Contact} />
            <ExportRow kind="bookings" icon={Package} />
            <ExportRow kind="rates" icon={Tags} />
            <ExportRow kind="invoices" icon={ReceiptText} />
            <ExportRow kind="payments" icon={IndianRupee} />
          </Group>
        </Pane>
      </Columns>
      {choosing && (
        <BranchSheet
          title="Which branch?"
          onPick={setBranch}
          onClose={() => setChoosing(false)}
        />
      )}
      {branch && <NextNumberSheet branch={branch} onClose={() => setBranch(undefined)} />}
    </Screen>
  );
}
