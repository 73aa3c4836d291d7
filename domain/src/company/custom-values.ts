import { formatDay } from '../time';
import { type CustomField, type CustomValues, customValueErrors } from './custom-fields';

interface ShownValue {
  key: string;
  label: string;
  text: string;
}

/** The company's custom fields that a booking has filled in, as text. */
export function shownCustomValues(
  fields: readonly CustomField[],
  values: CustomValues
): ShownValue[] {
  return fields.flatMap((field) => {
    const { key, label, type } = field;
    const text = String((Object.hasOwn(values, key) ? values[key] : null) ?? '');
    if (!text) return [];
    const isDay = type === 'date' && customValueErrors([field], values).length === 0;
    return { key, label, text: isDay ? formatDay(text) : text };
  });
}
