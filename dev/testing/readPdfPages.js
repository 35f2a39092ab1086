import {execFileSync} from 'node:child_process';

// PDF.js needs dynamic imports that Jest's sandbox lacks, so it runs in a subprocess.
const SCRIPT = `
  import {buffer} from 'node:stream/consumers';
  import {extractText} from 'unpdf';
  const {text} = await extractText(new Uint8Array(await buffer(process.stdin)));
  console.log(JSON.stringify(text));
`;

/** The text of each page of a PDF. */
export function readPdfPages(bytes) {
  const args = ['--input-type=module', '--eval', SCRIPT];
  const output = execFileSync(process.execPath, args, {input: bytes});
  return JSON.parse(output);
}
