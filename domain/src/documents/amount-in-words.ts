const BELOW_TWENTY =
  'Zero One Two Three Four Five Six Seven Eight Nine Ten Eleven Twelve Thirteen Fourteen Fifteen Sixteen Seventeen Eighteen Nineteen'.split(
    ' '
  );
const TENS = 'Twenty Thirty Forty Fifty Sixty Seventy Eighty Ninety'.split(' ');
const SCALES = [
  [10_000_000, 'Crore'],
  [100_000, 'Lakh'],
  [1_000, 'Thousand'],
  [100, 'Hundred'],
] as const;

function spell(count: number): string {
  if (count < 20) return BELOW_TWENTY[count] ?? '';
  const [size, name] = SCALES.find(([scale]) => count >= scale) ?? [10];
  const times = Math.floor(count / size);
  const head = name ? `${spell(times)} ${name}` : (TENS[times - 2] ?? '');
  return count % size === 0 ? head : `${head} ${spell(count % size)}`;
}

/** `Rupees One Lakh Five Hundred and Paise Fifty Only`, for 0 paise or more. */
export function amountInWords(paise: number): string {
  const [rupees, rest] = [Math.floor(paise / 100), paise % 100];
  const parts = [
    (rupees > 0 || rest === 0) && `${rupees === 1 ? 'Rupee' : 'Rupees'} ${spell(rupees)}`,
    rest > 0 && `${rest === 1 ? 'Paisa' : 'Paise'} ${spell(rest)}`,
  ];
  return `${parts.filter(Boolean).join(' and ')} Only`;
}
