export function onOtherTabWrite(listener: (key: string) => void): () => void {
  const report = ({ key }: StorageEvent): void => {
    if (key) listener(key);
  };
  window.addEventListener('storage', report);
  return () => window.removeEventListener('storage', report);
}

export async function withTabLock<T>(name: string, work: () => Promise<T>): Promise<T> {
  // Plain HTTP pages have no locks. Two tabs may then send one write, which is stored once.
  return window.isSecureContext ? await navigator.locks.request(name, work) : work();
}
