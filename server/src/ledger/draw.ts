/** Takes a sum from the sources in their order, as far as they go. Each keeps what it gave. */
export function drawOn<Source extends { paise: number }>(
  sources: readonly Source[],
  wantedPaise: number
): Source[] {
  let left = wantedPaise;
  return sources.flatMap((source) => {
    const paise = Math.min(source.paise, left);
    left -= paise;
    return paise > 0 ? { ...source, paise } : [];
  });
}
