import type { ComponentType } from 'react';

/** A lucide icon, as in `import { Truck } from '@icons/Truck'`. */
export type Icon = ComponentType<{ size?: number; color?: string }>;
