import { MINUTE_MS } from '@lorrybook/domain/time';
import {
  emptyProof,
  type Handover,
  momentOf,
  type ProofValues,
  proofSchema,
  proofUpload,
  reopenedProof,
} from './proof-form';

const toPay = { packageCount: 3, collectPaise: 105_000, takesPaper: false } as Handover;
const filled: ProofValues = {
  ...emptyProof(toPay),
  receiverName: 'Sunil',
  photo: 'p',
  signature: 's',
  payment: 'upi',
};
const moment = { id: 'proof', at: '2027-01-06T04:30:00.000Z' };

const uploadOf = (changes: Partial<ProofValues>) =>
  proofUpload(proofSchema(toPay).parse({ ...filled, ...changes }), moment);

test('an untouched form names everything that is missing at once', () => {
  const { error } = proofSchema(toPay).safeParse(emptyProof(toPay));
  expect(error?.issues.map(({ path }) => path[0]).sort()).toEqual([
    'payment',
    'photo',
    'receiverName',
    'signature',
  ]);
});

test('Not paid sends no money, whatever the amount field holds', () => {
  expect(uploadOf({})[0]).toMatchObject({ collectedPaise: 105_000, collectedBy: 'upi' });
  expect(uploadOf({ payment: 'none' })[0].collectedPaise).toBeUndefined();
});

test('a signed paper goes without a signature drawn earlier', () => {
  expect(uploadOf({ evidence: 'paper' })[1]).toEqual({ photo: 'p' });
});

test('a queued proof that is reopened and saved is the same proof', () => {
  const [body] = uploadOf({ shortCount: 1, remark: 'Wet' });
  expect(uploadOf(reopenedProof(body, { photo: 'p', signature: 's' }))[0]).toEqual(body);
});

test('an old fix is not given as the place of delivery', () => {
  const now = Date.parse(moment.at);
  const fixAged = (minutes: number) => ({
    lat: 19,
    lng: 73,
    accuracyM: 10,
    at: now - minutes * MINUTE_MS,
  });
  expect(momentOf('proof', now, fixAged(2))).toEqual({ ...moment, lat: 19, lng: 73 });
  expect(momentOf('proof', now, fixAged(30))).toEqual(moment);
});
