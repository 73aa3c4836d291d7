import { RATE_BASIS_LABELS, type Rate } from '@lorrybook/domain/rates/calls';
import { RATE_COLUMNS as READ_AS } from '@lorrybook/domain/transfer/rate-columns';
import { listRates } from '../../rates/rate-card';
import { type ExportSheet, rupeesColumn, stateColumn } from './sheet';

export const RATE_SHEET: ExportSheet<Rate> = {
  columns: [
    [READ_AS.fromCity.heading, (rate) => rate.fromCity],
    [READ_AS.toCity.heading, (rate) => rate.toCity],
    stateColumn(READ_AS.toStateCode.heading, (rate) => rate.toStateCode),
    [READ_AS.basis.heading, (rate) => RATE_BASIS_LABELS[rate.basis]],
    [READ_AS.vehicleType.heading, (rate) => rate.vehicleType],
    rupeesColumn(READ_AS.ratePaise.heading, (rate) => rate.ratePaise),
    rupeesColumn(READ_AS.minimumPaise.heading, (rate) => rate.minimumPaise),
  ],
  readPage: listRates,
};
