import { ArrowDownUp } from '@icons/ArrowDownUp';
import { BookOpen } from '@icons/BookOpen';
import { ChartColumn } from '@icons/ChartColumn';
import { Contact } from '@icons/Contact';
import { Handshake } from '@icons/Handshake';
import { PackageSearch } from '@icons/PackageSearch';
import { Scale } from '@icons/Scale';
import { Settings } from '@icons/Settings';
import { Truck } from '@icons/Truck';
import { Wallet } from '@icons/Wallet';
import type { ReactNode } from 'react';
import { useMe } from '@/api/session';
import { DeviceLinks } from '@/components/account/DeviceLinks';
import { MemberCard } from '@/components/account/MemberCard';
import { Columns, Group, LinkRow, Pane, Screen } from '@/components/kit';
import { useNav } from '@/navigation/useNav';

export function MoreScreen(): ReactNode {
  const nav = useNav();
  const { member } = useMe();
  return (
    <Screen title="More">
      <Columns>
        <Pane>
          <MemberCard onPress={() => nav.go('Profile')} />
          <DeviceLinks />
          <Group>
            <LinkRow icon={BookOpen} label="Day book" onPress={() => nav.go('DayBook')} />
            <LinkRow
              icon={Wallet}
              label="Drivers’ cash"
              onPress={() => nav.go('DriversCash')}
            />
          </Group>
        </Pane>
        <Pane>
          <Group>
            <LinkRow icon={Contact} label="Parties" onPress={() => nav.go('Parties')} />
            <LinkRow icon={Truck} label="Vehicles" onPress={() => nav.go('Vehicles')} />
            <LinkRow
              icon={Scale}
              label="Hire to pay"
              onPress={() => nav.go('OpenHires')}
            />
            <LinkRow
              icon={Handshake}
              label="Partners"
              onPress={() => nav.go('Partners')}
            />
            <LinkRow
              icon={ChartColumn}
              label="Reports"
              onPress={() => nav.go('Reports')}
            />
            <LinkRow
              icon={PackageSearch}
              label="Track a shipment"
              onPress={() => nav.go('PublicTrack')}
            />
          </Group>
          {member.role === 'admin' && (
            <Group>
              <LinkRow
                icon={Settings}
                label="Settings"
                onPress={() => nav.go('Settings')}
              />
              <LinkRow
                icon={ArrowDownUp}
                label="Import and export"
                onPress={() => nav.go('Transfer')}
              />
            </Group>
          )}
        </Pane>
      </Columns>
    </Screen>
  );
}
