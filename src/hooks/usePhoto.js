import {useEffect, useState} from 'react';
import {useStores} from './useStores';

/**
 * Loads a photo into the cache and returns its local URI. A photo that could
 * not be loaded is requested again on reconnection and after each sync.
 * The calling component must be an observer.
 */
export function usePhoto(photoKey, size) {
  const {photos, sync} = useStores();
  const [failedPhotoKey, setFailedPhotoKey] = useState(null);

  const uri = photoKey ? photos?.getUri({photoKey, size}) : undefined;
  const needsLoad = Boolean(photos && photoKey && !uri);
  // Read conditionally, so that a sync does not re-render loaded photos.
  const isOnline = needsLoad && sync.isOnline;
  const lastSyncAt = needsLoad ? sync.lastSyncAt : null;

  useEffect(() => {
    if (needsLoad) {
      photos
        .loadPhoto({photoKey, size})
        .catch(() => setFailedPhotoKey(photoKey));
    }
  }, [needsLoad, photos, photoKey, size, isOnline, lastSyncAt]);

  const isLoading = needsLoad && failedPhotoKey !== photoKey;
  return {uri, isLoading};
}
