export { usePalette } from '@/theme/appearance';
export type { Tone } from '@/theme/palette';
export { Badge } from './Badge';
export { type Action, Banner } from './Banner';
export { Button, type ButtonProps } from './Button';
export { Card } from './Card';
export { Columns, Pane } from './Columns';
export { Chip, Chips, type Option, optionsOf, Segmented } from './choices';
export { ProgressBar, type Summary, SummaryCards } from './figures';
export { ChoiceRow } from './form/ChoiceRow';
export {
  ChoiceField,
  DateField,
  SegmentedField,
  StateField,
  SwitchField,
} from './form/choice-fields';
export { DateRow } from './form/DateRow';
export { EnterOrder, useFirstFocus, useHasKeyboard } from './form/enter-order';
export {
  type Bound,
  type FieldLook,
  PickRow,
} from './form/FieldRow';
export { InputRow } from './form/InputRow';
export { AmountField, NumberField, RupeesField } from './form/number-fields';
export { SubmitContext } from './form/submit-context';
export { EmailField, GstinField, PhoneField, TextField } from './form/text-fields';
export { type PickingOptions, usePicking } from './form/usePicking';
export { useSchemaForm } from './form/useSchemaForm';
export { showFieldErrors, useSubmit } from './form/useSubmit';
export { useTypedIn } from './form/useTypedIn';
export { WhenField } from './form/WhenField';
export { Group, Section } from './Group';
export type { Icon } from './icon';
export { Column, Divider, Row, Spread } from './layout';
export { PagedList } from './list/PagedList';
export { type PagedSource, wholeList } from './list/paged-source';
export { type SwipeAction, SwipeActions } from './list/SwipeActions';
export { Pill } from './Pill';
export { LinkRow, PressableRow, SwitchRow, ValueRow } from './rows';
export { Screen } from './Screen';
export { SearchBox } from './SearchBox';
export { chooseAction, confirm } from './sheet/action-sheet';
export { type Filtering, FilterSheet } from './sheet/FilterSheet';
export { FormSheet, STAYS_OPEN } from './sheet/FormSheet';
export { PickerSheet } from './sheet/PickerSheet';
export { ReasonSheet } from './sheet/ReasonSheet';
export { Sheet } from './sheet/Sheet';
export { EmptyState, Loaded, Loading, Unavailable } from './states';
export { Amount, Body, Caption, Heading, Strong, Title } from './text';
export { toastDone, toastFailure, withdrawRetryOffer } from './toast';
export { useAction } from './useAction';
