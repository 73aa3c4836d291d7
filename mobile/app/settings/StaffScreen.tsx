import { UserPlus } from '@icons/UserPlus';
import { UserX } from '@icons/UserX';
import { type Member, memberCalls } from '@lorrybook/domain/company/members';
import { type ReactNode, useState } from 'react';
import { makeSignInCode, type SignInCode } from '@/actions/company';
import { usePages } from '@/api/queries';
import {
  PagedList,
  Pill,
  Screen,
  SearchBox,
  Segmented,
  useAction,
} from '@/components/kit';
import { MemberSheet } from '@/components/settings/MemberSheet';
import { SignInCodeSheet } from '@/components/settings/SignInCodeButton';
import { StaffCard } from '@/components/settings/StaffCard';
import { useSearch } from '@/hooks/useSearch';

const ACTIVITY_OPTIONS = [
  { value: 'true', label: 'Active' },
  { value: 'false', label: 'Deactivated' },
] as const;

export function StaffScreen(): ReactNode {
  const search = useSearch();
  const [active, setActive] = useState<'true' | 'false'>('true');
  const members = usePages(
    memberCalls.list,
    { query: { q: search.q, active } },
    { keepPrevious: true }
  );
  const [editing, setEditing] = useState<{ member?: Member } | null>(null);
  const [coded, setCoded] = useState<SignInCode & { driver: Member }>();
  const showCode = useAction(async (driver: Member) =>
    setCoded({ ...(await makeSignInCode(driver.id)), driver })
  );
  return (
    <Screen
      title="Staff and drivers"
      body="list"
      actions={
        <Pill
          kind="primary"
          icon={UserPlus}
          label="Invite"
          onPress={() => setEditing({})}
        />
      }
      toolbar={
        <SearchBox
          label="Search by name, e-mail or phone"
          value={search.text}
          onChange={search.setText}
        />
      }
    >
      <PagedList
        source={members}
        keyOf={({ id }) => id}
        header={
          <Segmented
            label="Show"
            options={ACTIVITY_OPTIONS}
            value={active}
            onChange={setActive}
          />
        }
        empty={{ icon: UserX, title: 'Nobody is deactivated' }}
        onClearFilters={search.q ? () => search.setText('') : undefined}
        renderItem={(member) => (
          <StaffCard member={member} onPress={() => setEditing({ member })} />
        )}
      />
      {editing && (
        <MemberSheet
          {...editing}
          onNeedsCode={showCode.run}
          onClose={() => setEditing(null)}
        />
      )}
      {coded && <SignInCodeSheet {...coded} onClose={() => setCoded(undefined)} />}
    </Screen>
  );
}
