import { cpSync } from 'node:fs';

// The SQLite worker is served as a static file, so it cannot import from node_modules.
cpSync('node_modules/@sqlite.org/sqlite-wasm/dist', 'dev/public/sqlite', { recursive: true });
