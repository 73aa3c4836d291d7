import { Mail } from '@icons/Mail';
import { Phone } from '@icons/Phone';
import { User } from '@icons/User';
import type { CheckedEdit } from '@lorrybook/domain/api/edits';
import {
  inviteSchema,
  type Member,
  type NewMember,
} from '@lorrybook/domain/company/members';
import { ROLE_LABELS, type Role } from '@lorrybook/domain/company/roles';
import type { ReactNode } from 'react';
import { v4 as newId } from 'uuid';
import { inviteMember, updateMember } from '@/actions/company';
import { AddressNote } from '@/components/account/AddressNote';
import {
  Button,
  confirm,
  EmailField,
  FormSheet,
  Group,
  optionsOf,
  PhoneField,
  Section,
  SegmentedField,
  TextField,
  toastDone,
  useAction,
  useSchemaForm,
} from '@/components/kit';
import { openTripsWarning } from '@/features/account/deactivation';
import { HomeBranchRow } from './HomeBranchRow';
import { SignInCodeButton } from './SignInCodeButton';

const ROLE_POWERS: Record<Role, string> = {
  admin:
    'Does all that an operator does, changes settings and staff, and voids invoices.',
  operator: 'Books, plans trips, issues invoices and records payments.',
  driver: 'Sees only their own trips, and delivers.',
};

interface MemberSheetProps {
  /** Left out to invite someone. */
  member?: Member;
  /** A driver was added who needs a code to get in. */
  onNeedsCode: (driver: Member) => void;
  onClose: () => void;
}

export function MemberSheet({
  member,
  onNeedsCode,
  onClose,
}: MemberSheetProps): ReactNode {
  const form = useSchemaForm(
    inviteSchema,
    member ?? {
      id: newId(),
      email: null,
      name: '',
      phone: null,
      role: 'operator',
      branchId: null,
    }
  );
  const { control } = form;
  const [role, branchId, email] = form.watch(['role', 'branchId', 'email']);
  const byCode = role === 'driver' && !email;
  const save = async (typed: NewMember, edit: CheckedEdit<NewMember>): Promise<void> => {
    const saved = await (member ? updateMember(member.id, edit) : inviteMember(typed));
    if (!member && byCode) onNeedsCode(saved);
    else toastDone(member ? 'Saved' : 'Invite sent');
  };
  return (
    <FormSheet
      title={member ? 'Edit member' : 'Invite someone'}
      action={member ? 'Save' : byCode ? 'Add and show code' : 'Send invite'}
      form={form}
      onSave={save}
      onClose={onClose}
      footer={
        member && (
          <>
            {member.active && member.role === 'driver' && (
              <SignInCodeButton driver={member} />
            )}
            <AccessButton member={member} onDone={onClose} />
          </>
        )
      }
    >
      {!member && <AddressNote title="The invite’s link will not open from outside" />}
      <Section note={ROLE_POWERS[role]}>
        <SegmentedField
          control={control}
          name="role"
          label="Role"
          options={optionsOf(ROLE_LABELS)}
        />
      </Section>
      <Group
        note={
          role === 'driver'
            ? 'A driver with no e-mail signs in with a one-time code from the office.'
            : 'Their lists and new bookings open on their branch.'
        }
      >
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Full name"
          icon={User}
          stacked
          autoCapitalize="words"
        />
        <EmailField
          control={control}
          name="email"
          label="E-mail"
          icon={Mail}
          stacked
          optional
          placeholder={role === 'driver' ? 'Optional' : 'name@example.com'}
          disabled={Boolean(member?.email)}
        />
        <PhoneField
          control={control}
          name="phone"
          label="Phone"
          icon={Phone}
          stacked
          optional
        />
        <HomeBranchRow
          branchId={branchId ?? null}
          onChange={(id) => form.setValue('branchId', id, { shouldDirty: true })}
        />
      </Group>
    </FormSheet>
  );
}

function AccessButton({
  member,
  onDone,
}: {
  member: Member;
  onDone: () => void;
}): ReactNode {
  const { id, name, active } = member;
  const toggle = useAction(async () => {
    const sure =
      !active ||
      (await confirm({
        title: `Deactivate ${name}?`,
        message: `${await openTripsWarning(member)}They lose access at once. Their bookings and trips stay on record.`,
        action: 'Deactivate',
        danger: true,
      }));
    if (!sure) return;
    await updateMember(id, { active: !active, was: { active } });
    toastDone(active ? 'Deactivated' : 'They can sign in again');
    onDone();
  });
  return (
    <Button
      kind={active ? 'danger' : 'secondary'}
      label={active ? 'Deactivate' : 'Reactivate'}
      busy={toggle.busy}
      onPress={toggle.run}
    />
  );
}
