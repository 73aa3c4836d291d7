import { currentOutbox } from '@/outbox/current';

export async function discardJob(id: string): Promise<void> {
  await (await currentOutbox()).discardJob(id);
}

export async function retryJob(id: string): Promise<void> {
  await (await currentOutbox()).retryJob(id);
}

export async function setJobAside(id: string): Promise<void> {
  await (await currentOutbox()).setJobAside(id);
}

export async function retryPings(tripId: string): Promise<void> {
  await (await currentOutbox()).retryPings(tripId);
}

export async function discardPings(tripId: string): Promise<void> {
  await (await currentOutbox()).discardPings(tripId);
}

export async function dismissDropped(): Promise<void> {
  await (await currentOutbox()).dismissDropped();
}
