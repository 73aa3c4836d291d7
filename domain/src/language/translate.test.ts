import { afterEach, expect, test } from 'vitest';
import { hi } from './hi';
import { faultText, speak, t, tCount, translateFault } from './translate';

afterEach(() => speak('en'));

test('a phrase is its own English, and is translated with its values', () => {
  expect(t('Now at {city}', { city: 'Pune' })).toBe('Now at Pune');
  expect(tCount(1, '{n} package', '{n} packages')).toBe('1 package');
  speak('hi');
  expect(t('Now at {city}', { city: 'Pune' })).toBe('अभी Pune में');
  expect(tCount(1200, '{n} package', '{n} packages')).toBe('1,200 नग');
});

test('what a user typed stays as it is', () => {
  for (const city of ['{city}', '$t(Back)', '$& <b>', 'a, b: c.'])
    expect(t('Now at {city}', { city })).toBe(`Now at ${city}`);
});

test('a fault is made in English, and translated when it is shown', () => {
  speak('hi');
  const text = faultText('Use at most {max} characters', { max: 400 });
  expect(text).toBe('Use at most 400 characters');
  expect(translateFault(text)).toBe('ज़्यादा से ज़्यादा 400 अक्षर लिखें');
  expect(translateFault('Use at most 400 characters here')).toBe(
    'Use at most 400 characters here'
  );
});

test('every translation is in Hindi, and has the blanks of its English', () => {
  const blanks = (text) => (text.match(/\{\w+\}/g) ?? []).sort();
  for (const [english, hindi] of Object.entries({ ...hi.phrases, ...hi.faults })) {
    expect(blanks(hindi), english).toEqual(blanks(english));
    expect(hindi, english).toMatch(/\p{Script=Devanagari}/u);
  }
});
