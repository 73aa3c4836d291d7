import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useBranches } from '@/api/branches';
import { type Bound, ChoiceField, type FieldLook } from '@/components/kit';

/** A firm with one branch has nothing to choose. */
export function BranchField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & FieldLook
): ReactNode {
  const options = useBranches().map(({ id, name }) => ({ value: id, label: name }));
  return options.length > 1 && <ChoiceField {...props} options={options} />;
}
