/** A problem with the machine. Its one-line message says what to do. */
export class SetupError extends Error {}

/** The URL in the environment variable `name`, or `defaultUrl` when it is not set. */
export function readUrlSetting(name, defaultUrl) {
  const url = process.env[name] || defaultUrl;
  if (!URL.canParse(url)) {
    throw new SetupError(
      `${name} is not a URL. Unset it, or write it like ${defaultUrl}`,
    );
  }
  return url;
}

export function reportError(error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
