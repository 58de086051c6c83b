import { getErrorMessage } from '../errorMessage';

/** Runs a command's body. A failure prints its message and sets a non-zero exit code. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  });
}
