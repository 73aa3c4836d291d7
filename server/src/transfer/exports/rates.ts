import type { Party } from '@lorrybook/domain/parties/calls';
import { RATE_BASIS_LABELS } from '@lorrybook/domain/rates/basis';
import type { Rate } from '@lorrybook/domain/rates/calls';
import { RATE_COLUMNS as READ_AS } from '@lorrybook/domain/transfer/rate-columns';
import { partiesById } from '../../parties/queries';
import { listRates } from '../../rates/rate-card';
import { type ExportSheet, rupeesColumn, stateColumn } from './sheet';

export const RATE_SHEET: ExportSheet<Rate & { party?: Party }> = {
  columns: [
    [READ_AS.fromCity.heading, (rate) => rate.fromCity],
    [READ_AS.toCity.heading, (rate) => rate.toCity],
    stateColumn(READ_AS.toStateCode.heading, (rate) => rate.toStateCode),
    [READ_AS.basis.heading, (rate) => RATE_BASIS_LABELS[rate.basis]],
    [READ_AS.vehicleType.heading, (rate) => rate.vehicleType],
    rupeesColumn(READ_AS.ratePaise.heading, (rate) => rate.ratePaise),
    rupeesColumn(READ_AS.minimumPaise.heading, (rate) => rate.minimumPaise),
    [READ_AS.minimumKg.heading, (rate) => rate.minimumKg],
    [READ_AS.party.heading, ({ party }) => party?.name],
    [READ_AS.partyPhone.heading, ({ party }) => party?.phone],
    [READ_AS.partyGstin.heading, ({ party }) => party?.gstin],
  ],
  async readPage(work, query) {
    const { items, nextCursor } = await listRates(work, query);
    const named = await partiesById(
      work,
      items.flatMap(({ partyId }) => partyId ?? [])
    );
    return {
      items: items.map((rate) => ({ ...rate, party: named.get(rate.partyId ?? '') })),
      nextCursor,
    };
  },
};
