export async function downloadPhoto(api, {photoKey, size}, signal) {
  const response = await api.get(`/media/${encodeURIComponent(photoKey)}`, {
    params: {size},
    responseType: 'arraybuffer',
    signal,
  });

  // A captive portal answers 200 with a page, which must not be cached.
  const contentType = response.headers['content-type'];
  if (!contentType?.startsWith('image/')) {
    throw new Error(
      `Photo ${photoKey} has content type ${contentType}, expected an image`,
    );
  }
  return new Uint8Array(response.data);
}
