// A browser sends only while its page is open.

export function onWakeUp(_work: () => Promise<void>): void {}

export async function wantWakeUps(_wanted: boolean): Promise<void> {}
