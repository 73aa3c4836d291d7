import { payingPartyId } from '@lorrybook/domain/bookings/terms';
import { formatRupees } from '@lorrybook/domain/money';
import { describeRate, freightAt, rateFor } from '@lorrybook/domain/rates/quote';
import { useWatch } from 'react-hook-form';
import { type BookingFormState, usualRateBasis } from './form-values';
import { typed, useLoadTotals } from './running-totals';
import { useLaneRates } from './useLaneRates';
import { useSuggested } from './useSuggested';

interface Freight {
  /** The rate card's rate for these goods. */
  hint: string | undefined;
  /** It goes by a weight or a rate that the hint does not show. */
  needsWorking: boolean;
  /** Other freights that the user can take, which never replace a typed one by themselves. */
  offers: { label: string; take: () => void }[];
}

const rupees = (paise: number): string => formatRupees(paise, { short: true });

/** Keeps the rate, the charged weight and the freight in step with the rate card and each other. */
export function useFreight(form: BookingFormState, wasSaved: boolean): Freight {
  const { control, setValue } = form;
  const [type, vehicleType, freightPaise, ratePaise, rateBasis, chargedKg] = useWatch({
    control,
    name: [
      'type',
      'vehicleType',
      'freightPaise',
      'ratePaise',
      'rateBasis',
      'chargedWeightKg',
    ],
  });
  const payerId = useWatch({ control, compute: payingPartyId });
  const load = { ...useLoadTotals(form), chargedWeightKg: typed(chargedKg) };
  const card = rateFor(useLaneRates(form), { type, vehicleType, payerId });
  const cardBasis = card && card.basis !== 'per_vehicle' ? card.basis : null;
  const cardRatePaise = (cardBasis && card?.ratePaise) ?? 0;
  const guaranteedKg =
    card?.minimumKg && card.minimumKg > load.weightKg ? card.minimumKg : null;

  const own = { basis: rateBasis ?? usualRateBasis(type), ratePaise: typed(ratePaise) };
  const isOwn =
    own.ratePaise > 0 && (own.ratePaise !== cardRatePaise || own.basis !== cardBasis);
  const ownPaise = isOwn ? freightAt(own, load) : 0;
  const cardPaise = card ? freightAt(card, load) : 0;

  const takeRate = useSuggested(form, 'ratePaise', cardRatePaise, wasSaved);
  const takeBasis = useSuggested(form, 'rateBasis', cardBasis, wasSaved);
  const takeWeight = useSuggested(form, 'chargedWeightKg', guaranteedKg, wasSaved);
  const takeFreight = useSuggested(
    form,
    'freightPaise',
    isOwn ? ownPaise : cardPaise,
    wasSaved
  );
  function takeCard(): void {
    for (const take of [takeRate, takeBasis, takeFreight]) take();
    if (!chargedKg) takeWeight();
    setValue('freightPaise', cardPaise, { shouldDirty: true });
  }

  const offers = [
    {
      paise: ownPaise,
      label: `Use ${rupees(ownPaise)}, at this rate`,
      take: takeFreight,
    },
    {
      paise: cardPaise,
      label: `Use the rate card’s ${rupees(cardPaise)}`,
      take: takeCard,
    },
  ];
  return {
    hint: card && `${card.partyId ? 'Contract' : 'Rate card'}: ${describeRate(card)}`,
    needsWorking: isOwn || chargedKg !== null,
    offers: offers.filter(({ paise }) => paise > 0 && paise !== freightPaise),
  };
}
