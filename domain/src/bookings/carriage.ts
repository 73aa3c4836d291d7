export const DELIVERY_MODES = ['godown', 'door'] as const;
export type DeliveryMode = (typeof DELIVERY_MODES)[number];

export const DELIVERY_MODE_LABELS: Record<DeliveryMode, string> = {
  godown: 'Godown delivery',
  door: 'Door delivery',
};

export const RISKS = ['owner', 'carrier'] as const;
export type Risk = (typeof RISKS)[number];

export const RISK_LABELS: Record<Risk, string> = {
  owner: 'Owner’s risk',
  carrier: 'Carrier’s risk',
};
