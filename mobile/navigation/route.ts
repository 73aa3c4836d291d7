import type { Access } from '@lorrybook/domain/api/call';
import type { ComponentType } from 'react';

export type TabName = 'Bookings' | 'Trips' | 'Invoices' | 'More' | 'Profile';

/** Who reaches a screen: as for an API call, or only people at one step of signing in. */
export type ScreenAccess = Access | 'signedOut' | 'noCompany';

export interface Route<Params> {
  /** The screen, whose code runs only once this is called. Its props are the route's params. */
  getScreen: () => ComponentType<Params>;
  /** Its address under /app/. Params that the path does not name go in the query. */
  path: string;
  /** The tab that is lit while it shows, and where Back leads after a deep link. */
  tab?: TabName;
  access: ScreenAccess;
}

/** An area's screens, from the type of their params. */
export type Routes<ParamList> = {
  [Name in keyof ParamList]: Route<
    [ParamList[Name]] extends [undefined] ? object : NonNullable<ParamList[Name]>
  >;
};
