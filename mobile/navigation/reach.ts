import type { Me } from '@lorrybook/domain/auth/calls';
import { isStaff, roleAllows } from '@lorrybook/domain/company/roles';
import type { ScreenName } from './params';
import type { ScreenAccess, TabName } from './route';

const STAFF_TABS: TabName[] = ['Bookings', 'Trips', 'Invoices', 'More'];
const DRIVER_TABS: TabName[] = ['Trips', 'Profile'];

export function tabsOf(me: Me | null): TabName[] {
  if (!me?.member) return [];
  return isStaff(me.member.role) ? STAFF_TABS : DRIVER_TABS;
}

/** The screens that have no Back. The app opens on the first. */
export function rootsOf(me: Me | null): ScreenName[] {
  if (!me) return ['Welcome'];
  return me.member ? tabsOf(me) : ['CompanySetup'];
}

export function mayReach(me: Me | null, access: ScreenAccess): boolean {
  if (access === 'public') return true;
  if (access === 'signedOut') return !me;
  if (access === 'user') return Boolean(me);
  if (access === 'noCompany') return Boolean(me && !me.member);
  return me?.member ? roleAllows(me.member.role, access) : false;
}

/** The root that a screen belongs under. A driver's Profile stands in for More. */
export function rootFor(
  name: string,
  tab: TabName | undefined,
  roots: readonly string[]
): string {
  const candidates = [name, tab, tab === 'More' ? 'Profile' : undefined, roots[0]];
  return candidates.find((root) => root && roots.includes(root)) ?? name;
}
