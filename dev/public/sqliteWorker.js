import initSqlite from './sqlite/index.mjs';

const POOL_OPTIONS = {
  // Two databases, their journals and SQLite's temporary files.
  initialCapacity: 12,
  // Installation fails while another tab has the files open. By default that deletes them.
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
};

const sqlitePromise = initSqlite();
const databases = new Map();

const commandHandlers = {
  open: (pool, { fileName }) =>
    void databases.set(fileName, new pool.OpfsSAHPoolDb(`/${fileName}`)),
  openInMemory: (_pool, { fileName }, sqlite) =>
    void databases.set(fileName, new sqlite.oo1.DB(':memory:')),
  execute: (_pool, { fileName, sql, parameters }) =>
    databases.get(fileName).selectObjects(sql, parameters.length > 0 ? parameters : undefined),
  close: (_pool, { fileName }) => databases.get(fileName).close(),
  findFile: (pool, { fileName }) => pool.getFileNames().filter((name) => name === `/${fileName}`),
  delete: (pool, { fileName }) => void pool.unlink(`/${fileName}`),
};

self.onmessage = async ({ data: { requestId, ...request } }) => {
  try {
    const sqlite = await sqlitePromise;
    const pool = await sqlite.installOpfsSAHPoolVfs(POOL_OPTIONS);
    self.postMessage({ requestId, rows: commandHandlers[request.command](pool, request, sqlite) });
  } catch (error) {
    self.postMessage({ requestId, errorMessage: error.message });
  }
};
