import { useEffect, useState } from 'react';

export interface Searching {
  /** What is in the box. */
  text: string;
  setText: (text: string) => void;
  /** What to ask the server for: the text once typing pauses, or undefined if empty. */
  q: string | undefined;
  /** Whether `q` has caught up with the text. */
  caughtUp: boolean;
}

export function useSearch(pauseMs = 200): Searching {
  const [text, setText] = useState('');
  const [q, setQ] = useState('');
  const wanted = text.trim();
  useEffect(() => {
    const timer = setTimeout(() => setQ(wanted), wanted ? pauseMs : 0);
    return () => clearTimeout(timer);
  }, [wanted, pauseMs]);
  return { text, setText, q: q || undefined, caughtUp: q === wanted };
}
