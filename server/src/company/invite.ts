import {
  type Member,
  memberCalls,
  type NewMember,
} from '@lorrybook/domain/company/members';
import { ROLE_LABELS } from '@lorrybook/domain/company/roles';
import { DAY_MS } from '@lorrybook/domain/time';
import { eq, isNotNull } from 'drizzle-orm';
import { type Allowance, spendAllowance } from '../auth/allowances';
import { refuseBreach } from '../db/faults';
import { members } from '../db/schema/company';
import { writes } from '../db/schema/writes';
import { asMember, type MemberWork } from '../db/work';
import { writeOnce } from '../db/write-once';
import type { Mail } from '../mail/mailer';
import type { Services } from '../services';
import { readBranch } from './branches';
import { readCompany } from './company';
import { alreadyInvited, readMember } from './members';

const DAILY = { atFirst: 100, perColleague: 10, atMost: 3000 };
const LONGEST_NAME = 60;

/** Anyone can set up a company, so its allowance grows only as real people join it. */
function dailyInvites(colleagues: number): Allowance {
  const limit = Math.min(DAILY.atFirst + DAILY.perColleague * colleagues, DAILY.atMost);
  return {
    name: 'invites',
    limit,
    perMs: DAY_MS,
    message: `Your company has sent its ${limit} invites for today. It can send ${DAILY.perColleague} more for each person who signs in.`,
  };
}

/** One short line in quotes, with nothing that a mail program would turn into a link. */
function quoted(name: string): string {
  const words = name.normalize('NFKC').match(/[^\s\p{Cc}.。:/\\@"“”]+/gu) ?? [];
  return `"${[...words.join(' ')].slice(0, LONGEST_NAME).join('')}"`;
}

/** Checks the invite, and gives nothing for a driver with no e-mail, or a retry whose mail has gone. */
async function draftMail(
  work: MemberWork,
  invite: NewMember
): Promise<{ mail: Mail; allowance: Allowance } | undefined> {
  const { tx } = work;
  if (invite.branchId) await readBranch(work, invite.branchId);
  if (!invite.email) return undefined;
  // Counted first, so that a twin which commits in between is seen as the retry that it is.
  const isListed = await tx.$count(members, eq(members.email, invite.email));
  if (await tx.$count(writes, eq(writes.id, invite.id))) return undefined;
  if (isListed) throw alreadyInvited(invite);
  const company = await readCompany(work);
  return {
    allowance: dailyInvites((await tx.$count(members, isNotNull(members.userId))) - 1),
    mail: {
      to: invite.email,
      subject: 'You are invited to Lorrybook',
      text: [
        'You are invited to join a transport company on Lorrybook.',
        `Sign in with this e-mail address at\n${work.services.publicUrl()}/app/`,
        `Company: ${quoted(company.name)}\nInvited by: ${quoted(work.member.name)}\nYour role: ${ROLE_LABELS[invite.role]}`,
        'The sender chose these names. If you do not know them, ignore this mail.',
      ].join('\n\n'),
    },
  };
}

async function addMember(work: MemberWork, invite: NewMember): Promise<void> {
  await work.tx
    .insert(members)
    .values(invite)
    .catch(refuseBreach('member_email', alreadyInvited(invite)));
  work.announce({ topic: 'member', id: invite.id });
}

/** Mails with no transaction open, and saves afterwards: an invite whose mail failed is tried again. */
export async function inviteMember(
  services: Services,
  admin: Member,
  invite: NewMember
): Promise<Member> {
  const draft = await asMember(services, admin, (work) => draftMail(work, invite));
  if (draft) {
    await spendAllowance(services, draft.allowance, admin.companyId);
    await services.mailer.send(draft.mail);
  }
  return asMember(services, admin, (work) =>
    writeOnce(
      work,
      { id: invite.id, kind: memberCalls.invite.path, content: [{}, invite] },
      () => addMember(work, invite),
      () => readMember(work, invite.id)
    )
  );
}
