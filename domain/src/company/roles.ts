import type { Access } from '../api/call';
import type { PlainPhrase } from '../language/translate';

export const ROLES = ['admin', 'operator', 'driver'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, PlainPhrase> = {
  admin: 'Admin',
  operator: 'Operator',
  driver: 'Driver',
};

export function roleAllows(role: Role, access: Access): boolean {
  if (access === 'admin') return role === 'admin';
  return access !== 'staff' || role !== 'driver';
}

export function isStaff(role: Role): boolean {
  return roleAllows(role, 'staff');
}
