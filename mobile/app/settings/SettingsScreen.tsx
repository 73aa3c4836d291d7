import { ArrowDownUp } from '@icons/ArrowDownUp';
import { Bell } from '@icons/Bell';
import { Building2 } from '@icons/Building2';
import { CalendarClock } from '@icons/CalendarClock';
import { CirclePlus } from '@icons/CirclePlus';
import { FileText } from '@icons/FileText';
import { IndianRupee } from '@icons/IndianRupee';
import { ListPlus } from '@icons/ListPlus';
import { Percent } from '@icons/Percent';
import { Users } from '@icons/Users';
import { Warehouse } from '@icons/Warehouse';
import { countOf } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { useMe } from '@/api/session';
import { Columns, Group, LinkRow, Pane, Screen } from '@/components/kit';
import { CompanySheet } from '@/components/settings/CompanySheet';
import { LorryReceiptSheet } from '@/components/settings/LorryReceiptSheet';
import { TransitSheet } from '@/components/settings/TransitSheet';
import { UsualChargesSheet } from '@/components/settings/UsualChargesSheet';
import { useNav } from '@/navigation/useNav';

export function SettingsScreen(): ReactNode {
  const nav = useNav();
  const { company } = useMe();
  const [sheet, setSheet] = useState<
    'company' | 'charges' | 'receipt' | 'transit' | null
  >(null);
  const close = (): void => setSheet(null);
  const muted = company.mutedNotifications.length;
  return (
    <Screen title="Settings">
      <Columns>
        <Pane>
          <Group title="Company">
            <LinkRow
              icon={Building2}
              label="Company details"
              detail={`${company.name} · ${company.gstin}`}
              onPress={() => setSheet('company')}
            />
            <LinkRow
              icon={Warehouse}
              label="Branches"
              onPress={() => nav.go('Branches')}
            />
            <LinkRow
              icon={Users}
              label="Staff and drivers"
              onPress={() => nav.go('Staff')}
            />
            <LinkRow
              icon={Bell}
              label="Notifications"
              value={muted > 0 ? `${muted} off` : 'All on'}
              onPress={() => nav.go('NotificationSettings')}
            />
          </Group>
        </Pane>
        <Pane>
          <Group title="Bookings">
            <LinkRow
              icon={IndianRupee}
              label="Rate card"
              onPress={() => nav.go('RateCard')}
            />
            <LinkRow
              icon={CirclePlus}
              label="Usual charges"
              detail="Hamali, bilty, door delivery, risk"
              onPress={() => setSheet('charges')}
            />
            <LinkRow
              icon={FileText}
              label="Lorry receipt"
              detail="Logo and terms"
              onPress={() => setSheet('receipt')}
            />
            <LinkRow
              icon={CalendarClock}
              label="Transit time"
              value={countOf(company.transitDays, 'day')}
              onPress={() => setSheet('transit')}
            />
            <LinkRow
              icon={ListPlus}
              label="Custom fields"
              value={String(company.customFields.length || 'None')}
              onPress={() => nav.go('CustomFields')}
            />
          </Group>
          <Group title="Accounts">
            <LinkRow
              icon={Percent}
              label="Tax and invoices"
              detail={`GST ${company.taxRatePct}% · ${company.invoicePrefix} · due in ${countOf(company.dueDays, 'day')}`}
              onPress={() => nav.go('TaxSettings')}
            />
            <LinkRow
              icon={ArrowDownUp}
              label="Import and export"
              detail="CSV files and opening numbers"
              onPress={() => nav.go('Transfer')}
            />
          </Group>
        </Pane>
      </Columns>
      {sheet === 'company' && <CompanySheet onClose={close} />}
      {sheet === 'charges' && <UsualChargesSheet onClose={close} />}
      {sheet === 'receipt' && <LorryReceiptSheet onClose={close} />}
      {sheet === 'transit' && <TransitSheet onClose={close} />}
    </Screen>
  );
}
