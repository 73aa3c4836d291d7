import { useState } from 'react';

const AHEAD = 250;
const AFTER_MS = 100;

/** A FlashList's props for drawing the rows on the screen first, and those near it after. */
export function useDrawAhead(): { drawDistance: number; onLoad: () => void } {
  const [drawDistance, setDrawDistance] = useState(0);
  return { drawDistance, onLoad: () => setTimeout(setDrawDistance, AFTER_MS, AHEAD) };
}
