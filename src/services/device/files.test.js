import {contents, writeFile} from '../../../dev/testing/reactNativeFsMock';
import {files} from './files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/testing/reactNativeFsMock'),
);

const BYTES = Uint8Array.of(0, 128, 255);

beforeEach(() => contents.clear());

it('reads back the written bytes', async () => {
  await files.writeFile('photos/a.webp', BYTES);

  expect(await files.readFile('photos/a.webp')).toEqual(BYTES);
});

it('returns a URI with the path percent-encoded', async () => {
  expect(await files.writeFile('photos/a%20b.webp', BYTES)).toBe(
    'file:///caches/photos/a%2520b.webp',
  );
});

it('has no file after an interrupted write', async () => {
  writeFile.mockImplementationOnce(async (path, content) => {
    contents.set(path, content.slice(0, 2));
    throw new Error('ENOSPC');
  });

  await expect(files.writeFile('photos/a.webp', BYTES)).rejects.toThrow();

  expect(await files.findUri('photos/a.webp')).toBeNull();
});

it('lists files with their sizes', async () => {
  await files.writeFile('photos/a.webp', BYTES);

  expect(await files.listFiles('photos')).toEqual([
    {path: 'photos/a.webp', byteCount: 3, modifiedAt: 1000},
  ]);
});
