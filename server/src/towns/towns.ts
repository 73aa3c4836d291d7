import type { TownMatch } from '@lorrybook/domain/tracking/calls';
import { metresBetween, type Point } from '@lorrybook/domain/tracking/distance';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { loadTowns, type Town, withoutAccents } from './town-list';

export type { Town };

/** Any further from a town, a place is at sea or abroad, and has no name. */
const NAMED_WITHIN_KM = 100;
/** A little short, so that a square of degrees always covers its circle. */
const METRES_PER_DEGREE = 110_000;

const TOWNS = loadTowns();
const CITIES_BY_STATE = new Map<string, Town[]>();
const TOWNS_BY_NAME = new Map<string, Town[]>();
const INDEX = new KDBush(TOWNS.length, 16);

const searchKey = (text: string): string =>
  withoutAccents(text)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

const NAMES = TOWNS.flatMap((town) =>
  [town.name, ...town.otherNames].map((name) => ({ town, name, key: searchKey(name) }))
);

function addTo(groups: Map<string, Town[]>, key: string, town: Town): void {
  groups.set(key, [...(groups.get(key) ?? []), town]);
}

for (const town of TOWNS) {
  INDEX.add(town.lng, town.lat);
  if (town.reachM > 0) addTo(CITIES_BY_STATE, town.stateCode, town);
}
INDEX.finish();
for (const { key, town } of NAMES) addTo(TOWNS_BY_NAME, key, town);

/** The town that a person at this point would name: the city, and not its suburb. */
export function nearestTown(point: Point): Town | undefined {
  const [index = -1] = around(INDEX, point.lng, point.lat, 1, NAMED_WITHIN_KM);
  const nearest = TOWNS[index];
  if (!nearest) return undefined;
  let named = nearest;
  let depth = 1;
  // A city stops at its state's border: Noida is not Delhi.
  for (const city of CITIES_BY_STATE.get(nearest.stateCode) ?? []) {
    if (Math.abs(point.lat - city.lat) * METRES_PER_DEGREE > city.reachM) continue;
    const share = metresBetween(point, city) / city.reachM;
    if (share < depth) [named, depth] = [city, share];
  }
  return named;
}

/** Whether this is a listed town's name as the list spells it. */
export function isTownName(text: string): boolean {
  return TOWNS_BY_NAME.get(searchKey(text))?.some(({ name }) => name === text) ?? false;
}

/** The town that a typed name means, unless it is unknown or could be any of several. */
export function townNamed(name: string, stateCode?: string | null): Town | undefined {
  const towns = (TOWNS_BY_NAME.get(searchKey(name)) ?? []).filter(
    (town) => !stateCode || town.stateCode === stateCode
  );
  const [first] = towns;
  return towns.length === 1 || first?.reachM ? first : undefined;
}

/** Lower is better. A city comes before a village, unless the village is typed in full. */
function rankOf(
  { town, key }: (typeof NAMES)[number],
  typed: string
): number | undefined {
  const size = town.reachM > 0 ? 0 : 1;
  if (key === typed) return size;
  if (key.startsWith(typed)) return 2 + size;
  return key.includes(` ${typed}`) ? 4 + size : undefined;
}

export function searchTowns(text: string, limit: number): TownMatch[] {
  const typed = searchKey(text);
  const ranked = NAMES.flatMap((entry) => {
    const rank = rankOf(entry, typed);
    return rank === undefined ? [] : [{ ...entry, rank }];
  }).sort((a, b) => a.rank - b.rank);
  const matches = new Map<string, TownMatch>();
  for (const { town, name } of ranked) {
    if (matches.size === limit) break;
    const key = `${town.stateCode} ${town.name}`;
    if (matches.has(key)) continue;
    const alias = name === town.name ? null : name;
    matches.set(key, { name: town.name, stateCode: town.stateCode, alias });
  }
  return [...matches.values()];
}
