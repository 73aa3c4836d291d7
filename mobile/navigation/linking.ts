import {
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { ROUTES } from './routes';

const LIST_PARAMS = {
  parse: { consignmentIds: (text: string): string[] => text.split(',').filter(Boolean) },
  stringify: { consignmentIds: (ids: string[]): string => ids.join(',') },
};

/** The link that opened the app, kept while its user signs in. Null once it is used. */
let openingLink: InitialState | undefined | null;

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: Platform.OS === 'web' ? [] : [createURL('/')],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    screens: Object.fromEntries(
      Object.entries(ROUTES).map(([name, { path }]) => [name, { path, ...LIST_PARAMS }])
    ),
  },
  getStateFromPath: (path, config) => {
    const state = getStateFromPath(path, config);
    if (openingLink === undefined) openingLink = state ?? null;
    return state;
  },
};

/** Where a member starts if a link brought them to sign in. It is given out once. */
export function takeOpeningLink(): InitialState | undefined {
  const link = openingLink;
  openingLink = null;
  return link?.routes[0]?.name === 'PublicTrack' ? undefined : (link ?? undefined);
}
