import { countOf, formatKg } from '../words';
import type { Consignment } from './record';

type Load = Pick<
  Consignment,
  'type' | 'packageCount' | 'weightKg' | 'vehicleType' | 'capacityT'
>;

/** `3 packages · 30 kg`, or for a full truck `32 ft container · 9 t`. */
export function describeLoad(load: Load): string {
  const parts =
    load.type === 'ftl'
      ? [load.vehicleType || 'Full truck', load.capacityT && `${load.capacityT} t`]
      : [countOf(load.packageCount, 'package'), formatKg(load.weightKg)];
  return parts.filter(Boolean).join(' · ');
}
