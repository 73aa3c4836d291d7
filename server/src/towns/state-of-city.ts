import { townNamed } from './towns';

/** The state of a typed city, if the town list knows. Of towns that share a name, the one in `likely`. */
export function stateOfCity(city: string, likely?: string | null): string | undefined {
  return (townNamed(city, likely) ?? townNamed(city))?.stateCode;
}
