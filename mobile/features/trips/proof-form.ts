import { paiseField } from '@lorrybook/domain/api/fields';
import { faultText } from '@lorrybook/domain/language/translate';
import { COLLECTION_METHODS, podFields } from '@lorrybook/domain/pods/calls';
import { lossFault } from '@lorrybook/domain/pods/condition';
import { MINUTE_MS } from '@lorrybook/domain/time';
import type { Fix } from '@lorrybook/domain/tracking/ping-rule';
import type { Leg } from '@lorrybook/domain/trips/record';
import { z } from 'zod';
import type { ProofBody } from '@/actions/trips';

/** What is being delivered, whether it is known from its trip or from its booking. */
export interface Handover
  extends Pick<Leg, 'id' | 'number' | 'consignee' | 'packageCount' | 'collectPaise'> {
  tripId: string | undefined;
  /** Staff may send the signed paper of a hired truck or a partner. */
  takesPaper: boolean;
  /** Staff enter it for someone else, and can say when it happened. */
  isDated?: boolean;
  flag?: Leg['flag'];
}

const proofFields = podFields.omit({ collectedBy: true }).extend({
  /** As staff typed it. Left empty, it is the moment of saving. */
  at: z.string().nullish(),
  evidence: z.enum(['signature', 'paper']),
  photo: z.string().min(1, faultText('Add a photo')),
  signature: z.string(),
  /** Nothing is chosen at first, so that no money is recorded by a hurried Save. */
  payment: z.enum([...COLLECTION_METHODS, 'none']).nullable(),
  collectedPaise: paiseField,
});
export type ProofValues = z.input<typeof proofFields>;
export type Proof = z.output<typeof proofFields>;

export function proofSchema({
  packageCount,
  collectPaise,
}: Handover): typeof proofFields {
  return proofFields.superRefine((proof, context) => {
    const refuse = (path: keyof Proof, message: string): void =>
      context.addIssue({ code: 'custom', path: [path], message });
    if (proof.evidence === 'signature' && !proof.signature) {
      refuse('signature', faultText('Ask the receiver to sign'));
    }
    if (collectPaise > 0 && !proof.payment)
      refuse('payment', faultText('Say how the freight was paid'));
    const tooMany = lossFault(proof, packageCount);
    if (tooMany) refuse('shortCount', tooMany);
  });
}

export function emptyProof({ collectPaise, takesPaper }: Handover): ProofValues {
  return {
    receiverName: '',
    receiverPhone: null,
    remark: '',
    shortCount: 0,
    damagedCount: 0,
    evidence: takesPaper ? 'paper' : 'signature',
    photo: '',
    signature: '',
    payment: null,
    collectedPaise: collectPaise,
  };
}

export function hasTakenMoney({ payment }: Proof): boolean {
  return payment !== null && payment !== 'none';
}

/** A queued proof as its form, to be put right. */
export function reopenedProof(
  body: ProofBody,
  files: Pick<Proof, 'photo' | 'signature'>
): ProofValues {
  const { collectedPaise = 0, collectedBy = 'cash' } = body;
  return {
    ...body,
    ...files,
    at: body.queued ? null : body.at,
    evidence: files.signature ? 'signature' : 'paper',
    payment: collectedPaise > 0 ? collectedBy : 'none',
    collectedPaise,
  };
}

/** When and where a proof was taken. */
export type Moment = Pick<ProofBody, 'id' | 'at' | 'lat' | 'lng'>;

const FRESH_FIX_MS = 10 * MINUTE_MS;

export function momentOf(id: string, now: number, fix: Fix | undefined): Moment {
  const place = fix && now - fix.at <= FRESH_FIX_MS && { lat: fix.lat, lng: fix.lng };
  return { id, at: new Date(now).toISOString(), ...place };
}

export function proofUpload(
  { evidence, photo, signature, payment, collectedPaise, ...fields }: Proof,
  { id, at, lat, lng }: Moment
): [body: ProofBody, files: Record<string, string>] {
  const paid = payment && payment !== 'none' && { collectedPaise, collectedBy: payment };
  return [
    { ...fields, ...paid, id, at, lat, lng },
    evidence === 'paper' ? { photo } : { photo, signature },
  ];
}
