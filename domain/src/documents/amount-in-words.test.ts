import { expect, test } from 'vitest';
import { amountInWords } from './amount-in-words';

test.each([
  [0, 'Rupees Zero Only'],
  [1, 'Paisa One Only'],
  [55, 'Paise Fifty Five Only'],
  [1_00, 'Rupee One Only'],
  [19_20, 'Rupees Nineteen and Paise Twenty Only'],
  [1_575_00, 'Rupees One Thousand Five Hundred Seventy Five Only'],
  [99_999_00, 'Rupees Ninety Nine Thousand Nine Hundred Ninety Nine Only'],
  [1_00_000_00, 'Rupees One Lakh Only'],
  [1_00_500_50, 'Rupees One Lakh Five Hundred and Paise Fifty Only'],
  [1_00_00_001_00, 'Rupees One Crore One Only'],
  [
    12_34_56_789_01,
    'Rupees Twelve Crore Thirty Four Lakh Fifty Six Thousand Seven Hundred Eighty Nine and Paisa One Only',
  ],
  [1_250_00_00_000_00, 'Rupees One Thousand Two Hundred Fifty Crore Only'],
  [1_00_000_00_00_000_00, 'Rupees One Lakh Crore Only'],
])('%i paise read as "%s"', (paise, words) => {
  expect(amountInWords(paise)).toBe(words);
});
