import type { TestProject } from 'vitest/node';
import { startCluster } from './postgres';

declare module 'vitest' {
  interface ProvidedContext {
    clusterUrl?: string;
  }
}

export default async function setUp(project: TestProject): Promise<() => void> {
  const cluster = await startCluster();
  project.provide('clusterUrl', cluster.url);
  return cluster.remove;
}
