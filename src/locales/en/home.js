export const home = {
  greeting: {
    morning: 'Good morning, {{firstName}}',
    afternoon: 'Good afternoon, {{firstName}}',
    evening: 'Good evening, {{firstName}}',
  },
  syncBadge: {
    syncing: 'Syncing',
    pending_one: '{{count}} pending · {{time}}',
    pending_other: '{{count}} pending · {{time}}',
    offline: 'Offline · {{time}}',
    failed: 'Failed · {{time}}',
    upToDate: 'Synced {{time}}',
  },
  todaySales: 'Today’s sales',
  averageOrder: 'Avg. order',
  drafts: 'Drafts',
  newOrder: 'New order',
  lastSevenDays: 'Last 7 days',
  attention: {
    title: 'Needs attention',
    orderRejected: 'Order rejected',
    customerRejected: 'Customer rejected',
    editRejected: 'Changes not applied',
    uploadsFailed_one: '{{count}} upload did not go out',
    uploadsFailed_other: '{{count}} uploads did not go out',
    uploadsFailedHint: 'Nothing was lost. Sync to try again.',
  },
  due: {
    title: 'Due to reorder',
    interval_one: 'Last order {{count}} day ago, usually every {{usualDays}}',
    interval_other:
      'Last order {{count}} days ago, usually every {{usualDays}}',
    repeat: 'Repeat',
  },
};
