import { randomUUID as id } from 'node:crypto';
import { newEmail } from '../firm';
import { LOGO } from '../pictures';
import type { Specimen } from './specimen';

export const ACCOUNTS: Record<string, Specimen> = {
  'GET /health': ['public'],
  'GET /health/live': ['public'],
  'GET /openapi.json': ['public'],
  'POST /auth/start': ['public', () => ({ body: { email: newEmail() } })],
  'POST /auth/verify': [
    'public',
    () => ({ body: { email: newEmail(), code: '123456' } }),
  ],
  'POST /auth/redeem': ['public', () => ({ body: { code: '1234567890123456' } })],
  'POST /auth/refresh': ['public', () => ({ body: { refreshToken: 'unknown' } })],
  'POST /auth/revoke': ['public', () => ({ body: { refreshToken: 'unknown' } })],
  'POST /auth/sign-out': ['user'],
  'GET /me': ['user'],
  'PATCH /me': ['member', () => ({ body: { name: 'Asha' } })],
  'POST /me/join': ['user', (ids) => ({ body: { memberId: ids.driver } })],
  'POST /me/leave': ['member'],
  'POST /companies': [
    'user',
    () => ({
      body: {
        id: id(),
        name: 'Kaveri',
        gstin: '29ZZZCK3003C1ZE',
        address: 'Peenya',
        branch: { id: id(), name: 'Hosur', code: 'HSR' },
      },
    }),
  ],
  'PATCH /company': [
    'admin',
    () => ({
      body: { dueDays: 15, customFields: [{ key: 'seal', label: 'Seal', type: 'text' }] },
    }),
  ],
  'GET /company/logo': ['staff'],
  'PUT /company/logo': ['admin', () => ({ body: { image: LOGO } })],
  'GET /branches': ['staff'],
  'POST /branches': [
    'admin',
    () => ({ body: { id: id(), name: 'Nashik', code: 'NSK' } }),
  ],
  'GET /branches/misplaced': ['admin'],
  'GET /branches/{id}': ['staff', (ids) => ({ at: [ids.branch] })],
  'PATCH /branches/{id}': [
    'admin',
    (ids) => ({ at: [ids.branch], body: { name: 'Nigdi' } }),
  ],
  'GET /branches/{id}/next-number': ['admin', (ids) => ({ at: [ids.branch] })],
  'PUT /branches/{id}/next-number': [
    'admin',
    (ids) => ({ at: [ids.branch], body: { sequence: 500 } }),
  ],
  'GET /members': ['staff'],
  'POST /members': [
    'admin',
    (ids) => ({
      body: {
        id: id(),
        email: newEmail(),
        name: 'Asha',
        role: 'driver',
        branchId: ids.branch,
      },
    }),
  ],
  'PATCH /members/{id}': [
    'admin',
    (ids) => ({ at: [ids.operator], body: { branchId: ids.branch } }),
  ],
  'POST /members/{id}/sign-in-code': ['staff', (ids) => ({ at: [ids.driver] })],
  'GET /notifications': ['member'],
  'POST /notifications/{id}/read': ['member', (ids) => ({ at: [ids.notification] })],
  'POST /notifications/read': [
    'member',
    (ids) => ({ body: { throughId: ids.notification } }),
  ],
  'PUT /notifications/device': [
    'member',
    () => ({ body: { token: id(), platform: 'android' } }),
  ],
};
