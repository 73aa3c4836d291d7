export interface TruckKind {
  name: string;
  /** A usual payload, to start from. The form leaves it editable. */
  capacityT?: number;
}

export const COMMON_TRUCKS: readonly TruckKind[] = [
  { name: 'Pickup', capacityT: 1.5 },
  { name: '14 ft open', capacityT: 4 },
  { name: '19 ft open', capacityT: 7 },
  { name: '32 ft container', capacityT: 9 },
  { name: '10-wheeler', capacityT: 18 },
  { name: 'Trailer', capacityT: 30 },
  { name: 'Mini truck', capacityT: 0.75 },
  { name: '17 ft open', capacityT: 5 },
  { name: '20 ft container', capacityT: 6.5 },
  { name: '32 ft multi-axle', capacityT: 18 },
  { name: '12-wheeler', capacityT: 25 },
];
