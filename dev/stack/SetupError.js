/** A problem with the machine. Its one-line message says what to do. */
export class SetupError extends Error {}

export function reportError(error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
