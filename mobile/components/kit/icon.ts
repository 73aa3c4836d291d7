import type { SizeTokens } from '@tamagui/core';
import type { ComponentType } from 'react';

/** A lucide icon, as in `import { Truck } from '@icons/Truck'`. */
export type Icon = ComponentType<{ size?: SizeTokens; color?: string }>;
