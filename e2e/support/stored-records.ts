import { readRoutes } from '../../server/src/testing/walk/read-everything';
import type { Ids } from '../../server/src/testing/walk/world';

const ROUTES = [
  '/branches',
  '/members',
  '/parties',
  '/rates',
  '/partners',
  '/notifications',
  '/consignments',
  '/consignments/{id}',
  '/consignments/{id}/pods',
  '/consignments/{id}/pod.pdf',
  '/pods/{id}/{part}',
  '/trips/{id}',
  '/trips/{id}/pings',
  '/invoices',
  '/invoices/{id}',
].map((path) => `GET ${path}`);

/** A company's stored records, as the API gives them. Later versions may add fields. */
export async function readStoredRecords(
  url: string,
  token: string,
  ids: Ids
): Promise<object> {
  const answers = Object.entries(await readRoutes(url, ROUTES, token, ids));
  return Object.fromEntries(
    answers.map(([route, text]) => [
      route,
      text.startsWith('{') ? JSON.parse(text) : text,
    ])
  );
}
