import initSqlite from './sqlite/index.mjs';

const poolPromise = initSqlite().then((sqlite) => sqlite.installOpfsSAHPoolVfs());
const databases = new Map();

const commandHandlers = {
  open: (pool, { fileName }) =>
    void databases.set(fileName, new pool.OpfsSAHPoolDb(`/${fileName}`)),
  execute: (_pool, { fileName, sql, parameters }) =>
    databases.get(fileName).selectObjects(sql, parameters.length > 0 ? parameters : undefined),
  close: (_pool, { fileName }) => databases.get(fileName).close(),
  delete: (pool, { fileName }) => void pool.unlink(`/${fileName}`),
};

self.onmessage = async ({ data: request, ports: [responsePort] }) => {
  try {
    const rows = commandHandlers[request.command](await poolPromise, request);
    responsePort.postMessage({ rows });
  } catch (error) {
    responsePort.postMessage({ errorMessage: error.message });
  }
};
