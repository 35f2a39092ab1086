export const SYNC_STATUS_APPEARANCE = {
  syncing: {icon: 'sync', tone: 'info'},
  pending: {icon: 'sync', tone: 'warning'},
  offline: {icon: 'offline', tone: 'neutral'},
  failed: {icon: 'danger', tone: 'error'},
  upToDate: {icon: 'check', tone: 'success'},
};

/** The one state of the sync store that matters most to the seller. */
export function getSyncStatus(sync) {
  if (sync.pendingUploadCount > 0) {
    return 'pending';
  }
  if (!sync.isOnline) {
    return 'offline';
  }
  if (sync.isSyncing) {
    return 'syncing';
  }
  return sync.error ? 'failed' : 'upToDate';
}
