import { Refusal } from '@lorrybook/domain/api/problem';
import { faultText } from '@lorrybook/domain/language/translate';
import { and, eq } from 'drizzle-orm';
import { members } from '../db/schema/company';
import type { Services } from '../services';
import type { Settings } from '../settings';

function isListed({ SIGN_UP_EMAILS }: Settings, email: string): boolean {
  const domain = email.slice(email.lastIndexOf('@'));
  return !SIGN_UP_EMAILS || [email, domain].some((each) => SIGN_UP_EMAILS.includes(each));
}

const closed = (detail: string): Refusal => new Refusal(403, 'sign_up_closed', detail);

/** Ask only once the code was right, or a stranger could learn who works here. */
export async function assertMaySignIn(
  { settings, database }: Services,
  email: string
): Promise<void> {
  if (isListed(settings, email)) return;
  const asStaff = and(eq(members.email, email), eq(members.active, true));
  if ((await database.db.$count(members, asStaff)) === 0)
    throw closed(
      faultText('This server takes invited people only. Ask your admin to invite you.')
    );
}

export function assertMaySetUp(
  { settings }: Services,
  email: string | null
): asserts email is string {
  if (!email || !isListed(settings, email))
    throw closed('This server takes no new companies. Ask your admin to invite you.');
}
