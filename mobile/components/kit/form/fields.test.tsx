import { paiseField, phoneField } from '@lorrybook/domain/api/fields';
import { brokenRule, invalidField } from '@lorrybook/domain/api/problem';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { toast } from 'burnt';
import { z } from 'zod';
import { ThemeProvider } from '@/theme/ThemeProvider';
import {
  Button,
  NumberField,
  PhoneField,
  RupeesField,
  useSchemaForm,
  useSubmit,
} from '..';
import { RetryToast } from '../RetryToast';

const schema = z.object({
  id: z.string(),
  freightPaise: paiseField,
  weightKg: z.number('Enter a weight').nullable(),
  phone: phoneField.nullable(),
});

function Form({ save }) {
  const form = useSchemaForm(schema, {
    id: '1',
    freightPaise: 0,
    weightKg: null,
    phone: null,
  });
  const { control } = form;
  const { submit } = useSubmit(form, save);
  return (
    <ThemeProvider>
      <RupeesField control={control} name="freightPaise" label="Freight" emptyAs={0} />
      <NumberField control={control} name="weightKg" label="Weight" />
      <PhoneField control={control} name="phone" label="Phone" optional />
      <Button
        label="Use rate"
        onPress={() => form.setValue('freightPaise', 12_345_600)}
      />
      <Button label="Save" onPress={submit} />
      <RetryToast />
    </ThemeProvider>
  );
}

beforeEach(jest.clearAllMocks);

const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const press = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('amounts, weights and phones are read as people type them', async () => {
  const save = jest.fn();
  render(<Form save={save} />);
  await type('Freight', '1,25,000.50');
  await type('Weight', '1,250.');
  await type('Phone', '+91 98765-43210');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('1,250.');
  await press('Save');
  expect(save).toHaveBeenCalledWith(
    {
      id: '1',
      freightPaise: 12_500_050,
      weightKg: 1250,
      phone: '9876543210',
    },
    expect.objectContaining({ was: expect.not.objectContaining({ id: '1' }) })
  );
});

test('a decimal comma is refused and left as typed, never read as a thousand', async () => {
  const save = jest.fn();
  render(<Form save={save} />);
  await type('Freight', '12,50');
  await type('Weight', '2,5');
  await act(async () => fireEvent(screen.getByLabelText('Freight'), 'blur'));
  await press('Save');
  expect(save).not.toHaveBeenCalled();
  expect(screen.getByText('Enter an amount in rupees and paise')).toBeOnTheScreen();
  expect(screen.getByText('Enter a weight')).toBeOnTheScreen();
  expect(screen.getByLabelText('Freight')).toHaveDisplayValue('12,50');
});

test('a value set by the app replaces what was being typed', async () => {
  render(<Form save={jest.fn()} />);
  await type('Freight', '5');
  await press('Use rate');
  expect(screen.getByLabelText('Freight')).toHaveDisplayValue('₹1,23,456');
});

test('a refusal lands on its field, or in a toast if that field is not on screen', async () => {
  const save = jest
    .fn()
    .mockRejectedValueOnce(invalidField('phone', 'Another party has this phone'))
    .mockRejectedValueOnce(invalidField('id', 'Not a valid id'));
  render(<Form save={save} />);
  await press('Save');
  expect(screen.getByText('Another party has this phone')).toBeOnTheScreen();
  expect(toast).not.toHaveBeenCalled();
  await press('Save');
  expect(toast).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Not a valid id' })
  );
});

test('a refusal too long for a phone’s toast stays on screen until it is dismissed', async () => {
  const reason = 'PUN-26-000001 is in transit, so it can no longer be edited.';
  render(<Form save={jest.fn().mockRejectedValue(brokenRule('not_editable', reason))} />);
  await press('Save');
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  expect(toast).not.toHaveBeenCalled();
  await press('Dismiss');
  expect(screen.queryByText(reason)).toBeNull();
});

test('Retry saves the form as it is by then, and a double tap saves once', async () => {
  const save = jest.fn().mockRejectedValueOnce(new Error('This needs a connection'));
  render(<Form save={save} />);
  const button = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(save).toHaveBeenCalledTimes(1);
  await type('Freight', '700');
  await press('Retry');
  expect(save).toHaveBeenLastCalledWith(
    expect.objectContaining({ freightPaise: 70_000 }),
    expect.objectContaining({ freightPaise: 70_000 })
  );
  expect(screen.queryByText('This needs a connection')).toBeNull();
});
