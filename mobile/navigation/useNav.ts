import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ScreenName, ScreenParams } from './params';

type Destination<Name extends ScreenName> = undefined extends ScreenParams[Name]
  ? [name: Name, params?: ScreenParams[Name]]
  : [name: Name, params: ScreenParams[Name]];

interface Nav {
  /** Opens a screen. If that very screen is behind this one, it goes back to it. */
  go<Name extends ScreenName>(...to: Destination<Name>): void;
  /** Opens a screen in place of this one, as after a save. It never asks about typed text. */
  replace<Name extends ScreenName>(...to: Destination<Name>): void;
  back(): void;
  /** Goes back after a save, without asking about typed text. */
  finish(): void;
}

export function useNav(): Nav {
  const navigation = useNavigation();
  return useMemo((): Nav => {
    const send = (type: string, payload: object): void =>
      navigation.dispatch({ type, payload });
    return {
      go: (...[name, params]) => send('NAVIGATE', { name, params }),
      replace: (...[name, params]) => send('REPLACE', { name, params, saved: true }),
      back: () => send('GO_BACK', {}),
      finish: () => send('GO_BACK', { saved: true }),
    };
  }, [navigation]);
}
