import { type RefObject, useEffect, useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/** Whether the user has typed in a field, or chosen for it. If so, the form must leave it alone. */
export function useTypedIn<Values extends FieldValues, Output>(
  { subscribe }: UseFormReturn<Values, unknown, Output>,
  name: FieldPath<Values>
): RefObject<boolean> {
  const typed = useRef(false);
  useEffect(
    () =>
      subscribe({
        name,
        formState: { values: true },
        // `setValue` gives no type.
        callback: (event) => {
          if (event.type === 'change' && event.name === name) typed.current = true;
        },
      }),
    [subscribe, name]
  );
  return typed;
}
