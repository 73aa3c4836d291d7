// Browsers have the Web Crypto API already.
export {};
