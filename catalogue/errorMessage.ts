export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** `origin` is the file name or URL whose content caused `error`. */
export function createInvalidInputError(origin: string, error: unknown): Error {
  return new Error(`${origin} is invalid: ${getErrorMessage(error)}`, { cause: error });
}
