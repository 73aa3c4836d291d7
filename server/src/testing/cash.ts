import { randomUUID } from 'node:crypto';
import { PHOTO } from './pictures';

/** An expense with a photo of its bill, as a driver's phone sends it. */
export function billInput(
  trip: { id: string },
  details: Record<string, string | number> = {},
  photo: Uint8Array = PHOTO
): { params: { id: string }; body: FormData } {
  const body = new FormData();
  const fields = {
    id: randomUUID(),
    head: 'diesel',
    amountPaise: 100,
    method: 'cash',
    ...details,
  };
  for (const [name, value] of Object.entries(fields)) body.append(name, String(value));
  body.append('photo', new Blob([new Uint8Array(photo)]), 'photo');
  return { params: { id: trip.id }, body };
}
