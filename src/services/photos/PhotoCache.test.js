import {createFakeFiles} from '../../../dev/testing/createFakeFiles';
import {ApiError} from '../api/ApiError';
import {PhotoCache} from './PhotoCache';

const PHOTO_BYTE_COUNT = 100;
const NETWORK_ERROR = new ApiError({code: 'network_error'});

const createThumbnail = photoKey => ({photoKey, size: 'thumbnail'});

function createResponse(contentType = 'image/webp') {
  const data = new ArrayBuffer(PHOTO_BYTE_COUNT);
  return {data, headers: {'content-type': contentType}};
}

function createTestCache({files = createFakeFiles(), ...options} = {}) {
  const api = {get: jest.fn(async () => createResponse())};
  const cache = new PhotoCache({files, api, userId: 'ana', ...options});
  const listPaths = () => [...files.contents.keys()];
  return {cache, api, files, listPaths};
}

describe('loadPhoto', () => {
  it('exposes the URI of the downloaded file', async () => {
    const {cache} = createTestCache();

    await cache.loadPhoto(createThumbnail('a.webp'));

    expect(cache.getUri(createThumbnail('a.webp'))).toBe(
      'file:///photos/ana/thumbnail-a.webp',
    );
  });

  it('downloads once for concurrent calls', async () => {
    const {cache, api} = createTestCache();

    await Promise.all([
      cache.loadPhoto(createThumbnail('a.webp')),
      cache.loadPhoto(createThumbnail('a.webp')),
    ]);

    expect(api.get).toHaveBeenCalledTimes(1);
  });

  it('needs no request after a restart', async () => {
    const {cache, files} = createTestCache();
    await cache.loadPhoto(createThumbnail('a.webp'));
    const restarted = createTestCache({files});

    await restarted.cache.loadPhoto(createThumbnail('a.webp'));

    expect(restarted.api.get).not.toHaveBeenCalled();
  });

  it('succeeds after a failed attempt', async () => {
    const {cache, api, listPaths} = createTestCache();
    api.get.mockRejectedValueOnce(NETWORK_ERROR);
    await expect(cache.loadPhoto(createThumbnail('a.webp'))).rejects.toThrow();

    await cache.loadPhoto(createThumbnail('a.webp'));

    expect(listPaths()).toEqual(['photos/ana/thumbnail-a.webp']);
  });

  it('does not cache a captive portal page', async () => {
    const {cache, api, listPaths} = createTestCache();
    api.get.mockResolvedValue(createResponse('text/html'));

    const load = cache.loadPhoto(createThumbnail('a.webp'));

    await expect(load).rejects.toThrow('expected an image');
    expect(listPaths()).toEqual([]);
  });

  it('evicts the oldest file above the size cap', async () => {
    const {cache, listPaths} = createTestCache({maxByteCount: 200});

    for (const photoKey of ['a.webp', 'b.webp', 'c.webp']) {
      await cache.loadPhoto(createThumbnail(photoKey));
    }

    expect(listPaths()).toEqual([
      'photos/ana/thumbnail-b.webp',
      'photos/ana/thumbnail-c.webp',
    ]);
  });
});

describe('prefetchThumbnails', () => {
  it('skips a photo that the server no longer has', async () => {
    const {cache, api, listPaths} = createTestCache();
    api.get.mockRejectedValueOnce(new ApiError({code: 'x', status: 404}));

    await cache.prefetchThumbnails(['a.webp', 'b.webp']);

    expect(listPaths()).toEqual(['photos/ana/thumbnail-b.webp']);
  });

  it('stops at a network error', async () => {
    const {cache, api} = createTestCache();
    api.get.mockRejectedValue(NETWORK_ERROR);

    await cache.prefetchThumbnails(['a.webp', 'b.webp']);

    expect(api.get).toHaveBeenCalledTimes(1);
  });

  it('stops when the disk is full', async () => {
    const {cache, api, files} = createTestCache();
    files.setWriteFailing(true);

    await cache.prefetchThumbnails(['a.webp', 'b.webp']);

    expect(api.get).toHaveBeenCalledTimes(1);
  });

  it('stops below the size cap instead of evicting', async () => {
    const {cache, listPaths} = createTestCache({maxByteCount: 250});

    await cache.prefetchThumbnails(['a.webp', 'b.webp', 'c.webp']);

    expect(listPaths()).toEqual([
      'photos/ana/thumbnail-a.webp',
      'photos/ana/thumbnail-b.webp',
    ]);
  });

  it('requests nothing once cancelled', async () => {
    const {cache, api} = createTestCache();

    const prefetch = cache.prefetchThumbnails(['a.webp']);
    cache.cancelPrefetch();
    await prefetch;

    expect(api.get).not.toHaveBeenCalled();
  });
});

describe('clear', () => {
  it("keeps another user's photos", async () => {
    const {cache, files, listPaths} = createTestCache();
    const other = createTestCache({files, userId: 'bruno'});
    await cache.loadPhoto(createThumbnail('a.webp'));
    await other.cache.loadPhoto(createThumbnail('a.webp'));

    await cache.clear();

    expect(listPaths()).toEqual(['photos/bruno/thumbnail-a.webp']);
  });

  it('removes a photo whose download was in progress', async () => {
    const {cache, listPaths} = createTestCache();

    await Promise.all([
      cache.loadPhoto(createThumbnail('a.webp')),
      cache.clear(),
    ]);

    expect(listPaths()).toEqual([]);
  });
});
