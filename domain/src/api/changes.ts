export const CHANGE_TOPICS = [
  'company',
  'member',
  'branch',
  'party',
  'rate',
  'consignment',
  'trip',
  'vehicle',
  'invoice',
  'cash',
  'partner',
  'notification',
] as const;
export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

/** Says that a record changed. Whoever shows it fetches it again, under their own access. */
export interface Change {
  topic: ChangeTopic;
  id: string;
  /** A member who hears of it even if they are a driver. */
  memberId?: string;
  /** Keeps it from the other staff. */
  onlyMember?: boolean;
}

/** Any record of a topic or, as `trip:id`, only the one that the call's `:id` names. */
export type StaleOn = ChangeTopic | `${ChangeTopic}:id`;

export function makesStale(
  { topic, id }: Change,
  staleOn: readonly StaleOn[],
  shownId?: string
): boolean {
  return staleOn.includes(topic) || (id === shownId && staleOn.includes(`${topic}:id`));
}
