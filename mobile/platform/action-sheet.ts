export interface Question {
  title: string;
  message?: string;
  actions: readonly { label: string; danger?: boolean }[];
  cancelLabel: string;
}

/** Only iOS has an action sheet of its own. */
export const askThroughSystem: ((question: Question) => Promise<number | null>) | null =
  null;
