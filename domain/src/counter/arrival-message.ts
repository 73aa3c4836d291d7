import type { Branch } from '../company/branches';
import type { Company } from '../company/settings';
import { formatPhone } from '../india/phone';
import { sumOf } from '../lists';
import { formatRupees } from '../money';
import { countOf, someOf } from '../words';
import type { Callee } from './calls';

/** What a consignee is sent when their goods can be collected. */
export function arrivalMessage(
  company: Company,
  branch: Branch,
  { name, goods }: Callee
): string {
  const packageCount = sumOf(goods, (each) => each.packageCount - each.shortCount);
  const duePaise = sumOf(goods, (each) => each.collectPaise);
  const phone = branch.phone ?? company.phone;
  return [
    `${name}: your goods are ready to collect at ${company.name}, ${branch.address || branch.name}.`,
    `LR ${someOf(goods.map(({ number }) => number))}${packageCount > 0 ? ` (${countOf(packageCount, 'package')})` : ''}.`,
    duePaise > 0 && `To pay: ${formatRupees(duePaise)}.`,
    company.storagePaise > 0 &&
      `Storage is free for ${countOf(company.freeStorageDays, 'day')} from arrival, then ${formatRupees(company.storagePaise)} a package a day.`,
    phone && `Phone ${formatPhone(phone)}.`,
  ]
    .filter(Boolean)
    .join('\n');
}
