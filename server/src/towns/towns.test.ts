import { STATES } from '@lorrybook/domain/india/states';
import { describe, expect, test } from 'vitest';
import { OTHER_NAMES } from './cities';
import { loadTowns } from './town-list';
import { nearestTown, searchTowns, townNamed } from './towns';

test('the list holds all of India, with a GST state for every town', () => {
  const towns = loadTowns();
  const names = new Set(towns.map(({ name }) => name));
  expect(towns.length).toBeGreaterThan(7000);
  expect(new Set(towns.map(({ stateCode }) => stateCode)).size).toBe(STATES.length - 1);
  expect([...names].filter((name) => /[^ -~]|\?/.test(name))).toEqual([]);
  expect(Object.keys(OTHER_NAMES).filter((name) => !names.has(name))).toEqual([]);
});

describe('the nearest town', () => {
  test.each([
    ['Egmore', 13.073, 80.24, 'Chennai', '33'],
    ['Andheri', 19.119, 72.847, 'Mumbai', '27'],
    ['Vashi', 19.075, 73.0, 'Navi Mumbai', '27'],
    ['Connaught Place', 28.631, 77.217, 'Delhi', '07'],
    ['Noida Sector 18', 28.57, 77.326, 'Noida', '09'],
    ['Whitefield', 12.97, 77.75, 'Bengaluru', '29'],
    ['Lonavala', 18.754, 73.407, 'Lonavla', '27'],
  ])('to %s is the one that a person would name', (_, lat, lng, name, stateCode) => {
    expect(nearestTown({ lat, lng })).toMatchObject({ name, stateCode });
  });

  test('is nothing at sea', () => {
    expect(nearestTown({ lat: 15, lng: 65 })).toBeUndefined();
  });
});

describe('a typed name', () => {
  test.each([
    ['bombay', undefined, 'Mumbai', '27'],
    ['  BANGALORE ', undefined, 'Bengaluru', '29'],
    ['Aurangabad', undefined, 'Chhatrapati Sambhajinagar', '27'],
    ['Aurangabad', '10', 'Aurangabad', '10'],
    ['Raipur', undefined, 'Raipur', '22'],
  ])('%s in state %s is %s', (typed, state, name, stateCode) => {
    expect(townNamed(typed, state)).toMatchObject({ name, stateCode });
  });

  test('means nothing when it is unknown, or shared by small towns', () => {
    expect(townNamed('Atlantis')).toBeUndefined();
    expect(townNamed('Bilaspur')).toBeUndefined();
    expect(townNamed('Bilaspur', '02')).toBeDefined();
  });
});

test('search puts cities first and says which old name matched', () => {
  expect(searchTowns('pu', 1)).toEqual([{ name: 'Pune', stateCode: '27', alias: null }]);
  expect(searchTowns('madra', 1)).toEqual([
    { name: 'Chennai', stateCode: '33', alias: 'Madras' },
  ]);
  expect(searchTowns('mumbai', 2).map(({ name }) => name)).toEqual([
    'Mumbai',
    'Navi Mumbai',
  ]);
  expect(searchTowns('', 2).map(({ name }) => name)).toEqual(['Mumbai', 'Delhi']);
  expect(searchTowns('पुणे', 5)).toEqual([]);
});
