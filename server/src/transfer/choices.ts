import { oneOf } from '@lorrybook/domain/csv/cells';
import { TREATMENT_LABELS } from '@lorrybook/domain/invoices/tax-wording';

export const TREATMENT = oneOf(
  {
    forward: [TREATMENT_LABELS.forward, 'FCM'],
    reverse: [TREATMENT_LABELS.reverse, 'RCM'],
    exempt: [],
  },
  'Write Forward charge, Reverse charge or Exempt'
);

export const BASIS = oneOf(
  {
    per_kg: ['Kg', 'Kgs', 'Weight'],
    per_package: [
      'Package',
      'Pkg',
      'Per pkg',
      'Box',
      'Per box',
      'Article',
      'Per article',
    ],
    per_tonne: ['Tonne', 'Ton', 'Per ton', 'MT', 'Per MT'],
    per_vehicle: ['Vehicle', 'Truck', 'Per truck', 'Trip', 'Per trip', 'FTL', 'Fixed'],
  },
  'Write Per kg, Per package, Per tonne or Per vehicle'
);
