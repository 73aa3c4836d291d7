import { type ClientRequest, request } from 'node:http';
import { callUrl } from '@lorrybook/domain/api/url';
import { podCalls } from '@lorrybook/domain/pods/calls';
import { transferCalls } from '@lorrybook/domain/transfer/calls';
import type { Client } from './client';

export interface Stalled {
  /** The answer's status, or nothing if the connection closed without one. */
  status: Promise<number | undefined>;
  hangUp(): void;
}

function open(by: Client, method: string, path: string, headers = {}): ClientRequest {
  return request(by.url + path, {
    method,
    agent: false,
    headers: { ...headers, authorization: `Bearer ${by.tokens?.token}` },
  });
}

const watch = (call: ClientRequest): Stalled => ({
  status: new Promise((resolve) =>
    call
      .on('response', (answer) => resolve(answer.on('error', () => {}).statusCode))
      .on('error', () => resolve(undefined))
  ),
  hangUp: () => call.destroy(),
});

/** Sends this much of a proof's photo, and then nothing. */
export function stallUpload(by: Client, params: { id: string }, sent: Buffer): Stalled {
  const call = open(by, 'POST', callUrl(podCalls.create, { params }), {
    'content-type': 'multipart/form-data; boundary=part',
  });
  call.write(
    '--part\r\ncontent-disposition: form-data; name="photo"; filename="photo"\r\n\r\n'
  );
  call.write(sent);
  return watch(call);
}

/** Asks for the bookings' file, and never reads it. */
export function stallExport(by: Client): Stalled {
  const path = callUrl(transferCalls.export, { params: { kind: 'bookings' } });
  return watch(open(by, 'GET', path).end());
}
