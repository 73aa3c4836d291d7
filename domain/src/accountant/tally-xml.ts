import { groupBy, sortBy, sumOf } from '../lists';
import { plainRupees } from '../money';
import type { Day } from '../time';

export interface Ledger {
  name: string;
  /** One of Tally's own groups. */
  group: string;
  /** Only a party's ledger has one, and it is kept bill by bill. */
  party?: { gstin: string | null; state: string | null };
  dutyHead?: string | undefined;
}

export interface Reference {
  type: 'New Ref' | 'Agst Ref' | 'Advance' | 'On Account';
  name?: string;
  creditDays?: number | null;
}

export interface Posting {
  ledger: Ledger;
  /** A debit is above 0. */
  paise: number;
  reference?: Reference;
}

export interface Voucher {
  id: string;
  /** Left out, it follows from whether money came in, went out or only moved. */
  type?: 'Sales' | 'Credit Note' | 'Debit Note' | undefined;
  day: Day;
  /** With none, Tally gives its own. */
  number: string | null;
  narration: string;
  placeOfSupply: string | null;
  isCancelled: boolean;
  postings: Posting[];
}

export const TALLY_OPENING =
  '<ENVELOPE><HEADER><TALLYREQUEST>Import Data</TALLYREQUEST></HEADER><BODY><IMPORTDATA><REQUESTDESC><REPORTNAME>All Masters</REPORTNAME></REQUESTDESC><REQUESTDATA>\n';
export const TALLY_CLOSING = '</REQUESTDATA></IMPORTDATA></BODY></ENVELOPE>\n';

const MONEY_GROUPS = ['Cash-in-Hand', 'Bank Accounts'];
const ENTITIES: Record<string, string> = {
  '&': 'amp',
  '<': 'lt',
  '>': 'gt',
  '"': 'quot',
};

/** The file stays ASCII, so that no encoding is guessed. XML can hold no control character. */
function escaped(text: string): string {
  return text
    .replace(/[\p{Cc}\uFFFE\uFFFF]/gu, ' ')
    .replace(
      /[&<>"]|[^ -~]/gu,
      (mark) => `&${ENTITIES[mark] ?? `#${mark.codePointAt(0)}`};`
    );
}

type Fields = Record<string, string | false | null | undefined>;

/** An element for each field that has a value. */
function elements(fields: Fields): string {
  let markup = '';
  for (const [name, value] of Object.entries(fields))
    if (value) markup += `<${name}>${escaped(value)}</${name}>`;
  return markup;
}

export function ledgerXml({ name, group, party, dutyHead }: Ledger): string {
  const facts = elements({
    PARENT: group,
    ISBILLWISEON: party && 'Yes',
    COUNTRYNAME: party && 'India',
    LEDSTATENAME: party?.state,
    GSTREGISTRATIONTYPE: party?.gstin && 'Regular',
    PARTYGSTIN: party?.gstin,
    TAXTYPE: dutyHead && 'GST',
    GSTDUTYHEAD: dutyHead,
  });
  return `<TALLYMESSAGE><LEDGER NAME="${escaped(name)}" ACTION="Create"><NAME.LIST>${elements({ NAME: name })}</NAME.LIST>${facts}</LEDGER></TALLYMESSAGE>\n`;
}

/** Tally writes a debit below 0. */
const amountOf = (postings: readonly Posting[]): string =>
  plainRupees(0 - sumOf(postings, ({ paise }) => paise));

/** One side of one ledger. */
function lineXml(postings: Posting[]): string {
  const { ledger, paise } = postings[0] as Posting;
  const alike = groupBy(
    postings,
    ({ reference }) => `${reference?.type} ${reference?.name}`
  );
  const bills = [...alike.values()].map((own) => {
    const { type = 'On Account', name, creditDays } = own[0]?.reference ?? {};
    return `<BILLALLOCATIONS.LIST>${elements({
      NAME: name,
      BILLCREDITPERIOD: creditDays ? `${creditDays} Days` : null,
      BILLTYPE: type,
      AMOUNT: amountOf(own),
    })}</BILLALLOCATIONS.LIST>`;
  });
  return `<ALLLEDGERENTRIES.LIST>${elements({
    LEDGERNAME: ledger.name,
    ISDEEMEDPOSITIVE: paise > 0 ? 'Yes' : 'No',
    ISPARTYLEDGER: ledger.party && 'Yes',
    AMOUNT: amountOf(postings),
  })}${ledger.party ? bills.join('') : ''}</ALLLEDGERENTRIES.LIST>`;
}

function typeByMoney(postings: readonly Posting[]): string {
  const money = postings.filter(({ ledger }) => MONEY_GROUPS.includes(ledger.group));
  if (money.length === 0) return 'Journal';
  if (money.length === postings.length) return 'Contra';
  return sumOf(money, ({ paise }) => paise) > 0 ? 'Receipt' : 'Payment';
}

/** Tally alters the voucher that already has this `REMOTEID`, so a second import doubles nothing. */
export function voucherXml(voucher: Voucher): string {
  const postings = voucher.postings.filter(({ paise }) => paise !== 0);
  const type = voucher.type ?? typeByMoney(postings);
  const opensWithCredit = ['Receipt', 'Contra', 'Credit Note'].includes(type);
  const ordered = sortBy(postings, [
    ({ paise }) => Number(paise > 0 === opensWithCredit),
  ]);
  const sides = groupBy(ordered, ({ ledger, paise }) => `${paise > 0} ${ledger.name}`);
  const party = voucher.postings.find(({ ledger }) => ledger.party)?.ledger;
  const facts = elements({
    DATE: voucher.day.replaceAll('-', ''),
    GUID: voucher.id,
    VOUCHERTYPENAME: type,
    VOUCHERNUMBER: voucher.number,
    PARTYLEDGERNAME: party?.name,
    PLACEOFSUPPLY: voucher.placeOfSupply,
    NARRATION: voucher.narration,
    PERSISTEDVIEW: 'Accounting Voucher View',
    ISINVOICE: 'No',
    ISCANCELLED: voucher.isCancelled && 'Yes',
  });
  const lines = voucher.isCancelled ? '' : [...sides.values()].map(lineXml).join('');
  return `<TALLYMESSAGE><VOUCHER REMOTEID="${voucher.id}" VCHTYPE="${type}" ACTION="Create" OBJVIEW="Accounting Voucher View">${facts}${lines}</VOUCHER></TALLYMESSAGE>\n`;
}
