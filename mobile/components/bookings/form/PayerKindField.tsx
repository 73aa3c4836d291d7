import { PARTY_KIND_LABELS } from '@lorrybook/domain/parties/calls';
import { type ReactNode, useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useMe } from '@/api/session';
import { Caption, Column, optionsOf, Segmented } from '@/components/kit';
import { asksPayerKind, type FormPart } from '@/features/bookings/form-values';

/** Asked once of a payer with no GSTIN. Key it by the payer, since the answer is theirs alone. */
export function PayerKindField({
  form,
  name,
}: FormPart & { name: string | undefined }): ReactNode {
  const { control, setValue } = form;
  const { company } = useMe();
  const isAsked = useWatch({
    control,
    compute: (values) => asksPayerKind(company, values),
  });
  const { field, fieldState } = useController({ control, name: 'payerKind' });
  useEffect(() => () => setValue('payerKind', null), [setValue]);
  if (!isAsked) return null;
  const { error } = fieldState;
  return (
    <Column gap="$near">
      <Caption paddingHorizontal="$tight">
        {name} has no GSTIN. A private person pays no GST.
      </Caption>
      <Segmented
        ref={field.ref}
        label="Who is paying"
        options={optionsOf(PARTY_KIND_LABELS)}
        value={field.value}
        onChange={field.onChange}
      />
      {error && (
        <Caption role="alert" color="$fault" paddingHorizontal="$tight">
          {error.message}
        </Caption>
      )}
    </Column>
  );
}
