import type { ReactNode } from 'react';
import { Button } from '../Button';
import { Row } from '../layout';
import { Sheet } from './Sheet';

/** What a list gives the sheet that filters it. Each change applies at once. */
export interface Filtering<Filters> {
  filters: Filters;
  onChange: (filters: Filters) => void;
  onClose: () => void;
}

interface FilterSheetProps {
  title: string;
  /** The button that returns to the list, such as "Show trips". */
  action: string;
  onClear: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FilterSheet({
  action,
  onClear,
  children,
  ...sheet
}: FilterSheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      {children}
      <Row gap="$near">
        <Button kind="secondary" label="Clear" onPress={onClear} />
        <Button grow label={action} onPress={sheet.onClose} />
      </Row>
    </Sheet>
  );
}
