import { memo, type ReactNode } from 'react';

interface RestingProps {
  resting: boolean;
  children: ReactNode;
}

/** While resting, it keeps the children that it last drew. */
export const Resting = memo(
  function Resting({ children }: RestingProps): ReactNode {
    return children;
  },
  (_, { resting }) => resting
);
