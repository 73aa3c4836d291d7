import { branchCalls } from '@lorrybook/domain/company/branches';
import { stateName } from '@lorrybook/domain/india/states';
import type { ReactNode } from 'react';
import { updateBranch } from '@/actions/company';
import { useCall } from '@/api/queries';
import { useMe } from '@/api/session';
import { Banner, Column, chooseAction, toastDone, useAction } from '@/components/kit';

/** Tells an admin of branches that are stored in another state than their city's, one at a time. */
export function MisplacedBranches(): ReactNode {
  const enabled = useMe().member.role === 'admin';
  const branch = useCall(branchCalls.misplaced, {}, { enabled }).data?.items[0];
  const check = useAction(async () => {
    if (!branch) return;
    const { id, name, city, stateCode, cityStateCode } = branch;
    const states = [cityStateCode, stateCode];
    const choice = await chooseAction({
      title: `Which state is ${name} in?`,
      message: `New bookings from ${city} take this state. Those already made keep theirs.`,
      actions: states.map((code) => ({ label: stateName(code) })),
    });
    if (choice === null) return;
    await updateBranch(id, { stateCode: states[choice], was: { stateCode } });
    toastDone('Branch saved');
  });
  if (!(enabled && branch)) return null;
  return (
    <Column paddingTop="$near">
      <Banner
        title={`${branch.name} is saved as ${stateName(branch.stateCode)}`}
        message={`${branch.city} is in ${stateName(branch.cityStateCode)}. The state decides between CGST + SGST and IGST.`}
        action={{ label: 'Check', onPress: check.run }}
      />
    </Column>
  );
}
