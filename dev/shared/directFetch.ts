/** The global `fetch` as it was at load time. Its requests ignore the fake offline state. */
export const directFetch: typeof fetch = globalThis.fetch.bind(globalThis);
