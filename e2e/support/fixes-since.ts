/**
 * Answers that differ from a fixture's on purpose. Each pattern matches the lines that the test
 * prints, such as `admin /trips/{ended}.collectedPaise: 100 → 0`. Keep it as narrow as the fix.
 */
export const FIXES: { why: string; lines: RegExp }[] = [];
