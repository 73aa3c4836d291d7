import { stateName } from '../india/states';

/** A town as it was picked or typed. Names repeat across states, so the state helps. */
export interface Place {
  name: string;
  stateCode: string | null;
}

/** What two spellings of a name share: `New  delhi` and `New Delhi`. */
export function nameKey(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}

/** A place whose state is unknown is taken to be any town of that name. */
export function isSamePlace(one: Place, other: Place): boolean {
  return (
    nameKey(one.name) === nameKey(other.name) &&
    (!one.stateCode || !other.stateCode || one.stateCode === other.stateCode)
  );
}

export function describePlace(name: string, stateCode: string | null): string {
  return stateCode ? `${name}, ${stateName(stateCode)}` : name;
}

interface Journey {
  originCity: string;
  pickupStateCode: string;
  destCity: string;
  destStateCode: string | null;
}

function isLocal(journey: Journey): boolean {
  return isSamePlace(
    { name: journey.originCity, stateCode: journey.pickupStateCode },
    { name: journey.destCity, stateCode: journey.destStateCode }
  );
}

/** `Pune → Mumbai`, or `Within Pune`. */
export function describeRoute(journey: Journey): string {
  return isLocal(journey)
    ? `Within ${journey.originCity}`
    : `${journey.originCity} → ${journey.destCity}`;
}
