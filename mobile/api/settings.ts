import { companyCalls } from '@lorrybook/domain/company/calls';
import type { CompanySettings } from '@lorrybook/domain/company/settings';
import { write } from './queries';

/** Changes only the settings that are given. `useMe` has them once this resolves. */
export async function saveSettings(body: Partial<CompanySettings>): Promise<void> {
  await write(companyCalls.update, { body });
}
