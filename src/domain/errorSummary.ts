import { BackupError, LibraryUnavailableError } from './library/errors';

const HTTP_ERROR_STATUSES = [400, 401, 403, 404, 408, 410, 429, 500, 502, 503, 504];

/** The only parts of an error message that a summary can contain, in lower case. */
const ALLOWED_PHRASES = [
  'constraint failed',
  'corrupt',
  'database is locked',
  'disk i/o error',
  'disk is full',
  'malformed',
  'no such column',
  'no such table',
  'not a database',
  'readonly database',
  'syntax error',
  'unable to open',
  'user_version',

  'no space left',
  'no such file',
  'out of memory',
  'permission',

  'aborted',
  'certificate',
  'expected at least',
  'fetch failed',
  'network request failed',
  'offline',
  'timed out',
  'unable to resolve host',
  ...HTTP_ERROR_STATUSES.flatMap((status) => [`status ${status}`, `status: ${status}`]),

  'cannot read',
  'is not a function',
  'maximum update depth',
];

const ERROR_NAME_PATTERN = /^[A-Za-z]{0,40}Error$/;
/** The codes of Expo modules and of SQLite. */
const ERROR_CODE_PATTERN = /^(E|ERR|SQLITE)_[A-Z_]{1,60}$/;
/** Captures the function name and `line:column` of a Hermes or V8 frame, but not its file path. */
const STACK_FRAME_PATTERN = /^ +at (?:async )?([\w$.<>]{1,80}) \(.*:(\d+:\d+)\)$/gm;
const MAX_STACK_FRAMES = 5;

function listIdentifiers(error: Partial<Error> & { code?: unknown }): string[] {
  const name = String(error.name);
  const code = String(error.code);
  const identifiers = [ERROR_NAME_PATTERN.test(name) ? name : 'Error'];
  if (ERROR_CODE_PATTERN.test(code)) identifiers.push(code);
  if (error instanceof BackupError || error instanceof LibraryUnavailableError) {
    identifiers.push(error.reason);
  }
  return identifiers;
}

function listStackFrames({ message, stack = '' }: Partial<Error>): string[] {
  // `stack` starts with `message`, whose lines can have the format of a frame.
  const [, frames = ''] = stack.split(`: ${message}\n`);
  return [...frames.matchAll(STACK_FRAME_PATTERN)]
    .slice(0, MAX_STACK_FRAMES)
    .map(([, functionName, position]) => `at ${functionName}:${position}`);
}

/**
 * Returns one line with the name, code and stack frames of `error`. Its message can quote SQL
 * parameters, backup values or coordinates, so it is only searched for `ALLOWED_PHRASES`.
 */
export function summarizeError(error: unknown): string {
  const fields: Partial<Error> = typeof error === 'object' && error !== null ? error : {};
  const message = String(fields.message ?? error).toLowerCase();
  const phrases = ALLOWED_PHRASES.filter((phrase) => message.includes(phrase));
  return [...listIdentifiers(fields), ...phrases, ...listStackFrames(fields)].join(', ');
}
