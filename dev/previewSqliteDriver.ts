import type { SqliteDriver, SqlValue } from '../src/services/sqlite';

interface WorkerRequest {
  command: 'open' | 'execute' | 'close' | 'delete';
  fileName: string;
  sql?: string;
  parameters?: SqlValue[];
}

interface WorkerResponse {
  rows?: unknown[];
  errorMessage?: string;
}

/** SQLite as WebAssembly in a worker. Only one browser tab can have its files open. */
export function createPreviewSqliteDriver(): SqliteDriver {
  const worker = new window.Worker('/sqliteWorker.js', { type: 'module' });

  function sendRequest(request: WorkerRequest): Promise<unknown[]> {
    return new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }: MessageEvent<WorkerResponse>) => {
        port1.close();
        if (data.errorMessage === undefined) resolve(data.rows ?? []);
        else reject(new Error(data.errorMessage));
      };
      worker.postMessage(request, [port2]);
    });
  }

  return {
    async openConnection(fileName) {
      await sendRequest({ command: 'open', fileName });
      return {
        execute: (sql, parameters) =>
          sendRequest({ command: 'execute', fileName, sql, parameters }),
        async close() {
          await sendRequest({ command: 'close', fileName });
        },
      };
    },
    async deleteDatabase(fileName) {
      await sendRequest({ command: 'delete', fileName });
    },
  };
}
