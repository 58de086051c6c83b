import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const CONTENT_DIRECTORY = path.join(ROOT_DIRECTORY, 'content');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'generated');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/catalogue');
