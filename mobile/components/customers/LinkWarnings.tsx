import type { ReactNode } from 'react';
import { useMe } from '@/api/session';
import { AddressNote } from '@/components/account/AddressNote';
import { Banner } from '@/components/kit';
import { useNav } from '@/navigation/useNav';

/** What would keep a customer from opening a link, or from paying on its page. */
export function LinkWarnings(): ReactNode {
  const { company, member } = useMe();
  const nav = useNav();
  const isAdmin = member.role === 'admin';
  return (
    <>
      <AddressNote title="No customer can open this link" />
      {!company.upiId && !company.bankDetails && (
        <Banner
          title="The page has no way to pay yet"
          message={
            isAdmin
              ? 'Add your UPI id or bank details.'
              : 'An admin can add a UPI id or bank details under Tax and invoices in Settings.'
          }
          action={
            isAdmin ? { label: 'Add', onPress: () => nav.go('TaxSettings') } : undefined
          }
        />
      )}
    </>
  );
}
