import type { SqliteConnection, SqliteDriver, SqlValue } from '../src/services/sqlite';

interface WorkerRequest {
  command: 'open' | 'openInMemory' | 'execute' | 'close' | 'findFile' | 'delete';
  fileName: string;
  sql?: string;
  parameters?: SqlValue[];
}

interface WorkerResponse {
  requestId: string;
  rows?: unknown[];
  errorMessage?: string;
}

/** SQLite as WebAssembly in a worker. Only one browser tab can have its files open. */
export function createPreviewSqliteDriver(): SqliteDriver {
  const worker = new window.Worker('/sqliteWorker.js', { type: 'module' });
  const responseHandlers = new Map<string, (response: WorkerResponse) => void>();
  worker.onmessage = ({ data: response }: MessageEvent<WorkerResponse>) => {
    responseHandlers.get(response.requestId)?.(response);
    responseHandlers.delete(response.requestId);
  };

  async function sendRequest(request: WorkerRequest): Promise<unknown[]> {
    const requestId = crypto.randomUUID();
    const { rows = [], errorMessage } = await new Promise<WorkerResponse>((resolve) => {
      responseHandlers.set(requestId, resolve);
      worker.postMessage({ requestId, ...request });
    });
    if (errorMessage !== undefined) throw new Error(errorMessage);
    return rows;
  }

  async function openConnection(
    command: 'open' | 'openInMemory',
    fileName: string,
  ): Promise<SqliteConnection> {
    await sendRequest({ command, fileName });
    return {
      execute: (sql, parameters) => sendRequest({ command: 'execute', fileName, sql, parameters }),
      async close() {
        await sendRequest({ command: 'close', fileName });
      },
    };
  }

  return {
    openConnection: (fileName) => openConnection('open', fileName),
    openMemoryConnection: () => openConnection('openInMemory', crypto.randomUUID()),
    hasDatabase: async (fileName) =>
      (await sendRequest({ command: 'findFile', fileName })).length > 0,
    async deleteDatabase(fileName) {
      await sendRequest({ command: 'delete', fileName });
    },
  };
}
