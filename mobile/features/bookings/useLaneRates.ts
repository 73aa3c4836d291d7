import type { Rate } from '@lorrybook/domain/rates/calls';
import { laneRates } from '@lorrybook/domain/rates/quote';
import { useWatch } from 'react-hook-form';
import { useRatesFrom } from '@/api/rates';
import type { BookingFormState } from './form-values';

/** The rates of the lane that the form describes now. */
export function useLaneRates({ control }: BookingFormState): Rate[] {
  const [pickupCity, branch, name, stateCode] = useWatch({
    control,
    name: ['pickupCity', 'named.originBranch', 'destCity', 'destStateCode'],
  });
  const fromCity = pickupCity ?? branch.city;
  return laneRates(useRatesFrom(fromCity), fromCity, { name, stateCode });
}
