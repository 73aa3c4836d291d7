import { createContext } from 'react';

/** Within it, Enter in a one-line field submits. */
export const SubmitContext = createContext<(() => unknown) | undefined>(undefined);
