const { setImmediate } = require('node:timers/promises');

const nodeFetch = globalThis.nodeFetch ?? globalThis.fetch;

// Babel can block the event loop while an emulator closes an idle connection. The two turns include
// an I/O poll, in which Node removes that connection from its pool.
globalThis.fetch = async (...args) => {
  await setImmediate();
  await setImmediate();
  return nodeFetch(...args);
};
