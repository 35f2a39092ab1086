import {existsSync} from 'node:fs';
import path from 'node:path';
import execa from 'execa';
import {ROOT_DIRECTORY} from './paths';
import {SetupError} from './SetupError';

/** The directory with the executables of the server's virtual environment. */
export async function findPythonBinDirectory() {
  const {stdout, code} = await execa(
    'poetry',
    ['-C', 'server', 'env', 'info', '--executable'],
    {cwd: ROOT_DIRECTORY, reject: false},
  );
  if (code === 'ENOENT') {
    throw new SetupError(
      'Poetry was not found on PATH. Install it (pipx install poetry), then run: poetry -C server install',
    );
  }
  const binDirectory = path.resolve(
    ROOT_DIRECTORY,
    'server',
    path.dirname(stdout),
  );
  if (!stdout || !existsSync(path.join(binDirectory, 'mascate'))) {
    throw new SetupError(
      "The server's packages are not installed. Run: poetry -C server install",
    );
  }
  return binDirectory;
}
