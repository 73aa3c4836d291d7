import { createContext } from 'react';

/** False on a screen that is behind another. Its reads rest, and catch up when it returns. */
export const WatchingContext = createContext(true);
