import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/kit';

export function BlankScreen(): ReactNode {
  return <Screen title={useRoute().name}>{null}</Screen>;
}
