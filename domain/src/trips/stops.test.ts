import { expect, test } from 'vitest';
import type { Leg } from './record';
import { describeJourney, nextStep, stopsByUrgency, stopsOf } from './stops';

const leg = (details: Partial<Leg>) =>
  ({
    destCity: 'Mumbai',
    status: 'in_transit',
    outcome: null,
    note: '',
    ...details,
  }) as Leg;
const stepOn = (...consignments: Leg[]) => nextStep({ status: 'running', consignments });

test('two spellings of a town are one stop, in the order of loading', () => {
  const load = ['Navi Mumbai', 'Thane', 'navi  mumbai'].map((destCity) => ({ destCity }));
  expect(
    stopsOf(load).map(({ city, consignments }) => [city, consignments.length])
  ).toEqual([
    ['Navi Mumbai', 2],
    ['Thane', 1],
  ]);
});

test('towns of one name are told apart by their states, and only then', () => {
  const stops = (...states: (string | null)[]) =>
    stopsOf(
      states.map((destStateCode) => ({ destCity: 'Aurangabad', destStateCode }))
    ).map(({ city, consignments }) => [city, consignments.length]);
  expect(stops('27', '10', '27')).toEqual([
    ['Aurangabad (Maharashtra)', 2],
    ['Aurangabad (Bihar)', 1],
  ]);
  expect(stops('27', null)).toEqual([['Aurangabad', 2]]);
});

test('what has arrived is delivered before the truck moves on', () => {
  const here = leg({ status: 'arrived', destCity: 'Lonavla' });
  expect(stepOn(leg({}), here)).toEqual({ kind: 'deliver', consignment: here });
});

test('a failed attempt holds up neither the next stop nor the end', () => {
  const failed = leg({ status: 'arrived', destCity: 'Lonavla', note: 'Closed' });
  expect(stepOn(failed, leg({}))).toMatchObject({
    kind: 'arrive',
    stops: [{ city: 'Mumbai' }],
  });
  expect(stepOn(failed)).toEqual({ kind: 'end' });
});

test('a stop with a failed attempt makes way for those still to be made', () => {
  const stops = stopsByUrgency([
    leg({ destCity: 'Done', status: 'delivered', outcome: 'delivered' }),
    leg({ destCity: 'Failed', status: 'arrived', note: 'Refused' }),
    leg({ destCity: 'Next' }),
    leg({ destCity: 'Here', status: 'arrived' }),
    leg({ destCity: 'Last' }),
  ]);
  expect(stops.map(({ city }) => city)).toEqual([
    'Here',
    'Next',
    'Last',
    'Failed',
    'Done',
  ]);
});

test('an empty trip cannot start, and an ended one has no step', () => {
  expect(nextStep({ status: 'planned', consignments: [] })).toBeUndefined();
  expect(nextStep({ status: 'completed', consignments: [leg({})] })).toBeUndefined();
});

test.each([
  [['pune'], 'Within Pune'],
  [['A', 'B', 'C'], 'Pune → A, B, C'],
  [['A', 'B', 'C', 'D'], 'Pune → A, B and 2 more'],
])('a journey to %j reads %s', (destCities, text) => {
  expect(describeJourney({ originCity: 'Pune', destCities })).toBe(text);
});
