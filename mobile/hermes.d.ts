// tsconfig.json stops at ES2022, so that nothing which only a browser has can reach a phone.
// What Hermes is known to have beyond that is declared here.
interface ReadonlyArray<T> {
  findLast(fits: (item: T) => unknown): T | undefined;
}
interface Array<T> {
  findLast(fits: (item: T) => unknown): T | undefined;
}
