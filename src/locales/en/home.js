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
  awaitingErp:
    'The catalog and customers arrive with the company’s first ERP import.',
  attention: {
    title: 'Needs attention',
    orderRejected: 'Order rejected',
    customerRejected: 'Registration rejected',
    editRejected: 'Changes not applied',
    uploadsFailed_one: '{{count}} upload did not go out',
    uploadsFailed_other: '{{count}} uploads did not go out',
    uploadsFailedHint: 'Nothing was lost. Sync to try again.',
  },
  due: {
    title: 'Due to reorder',
    lastOrder_one: 'Last order {{count}} day ago',
    lastOrder_other: 'Last order {{count}} days ago',
    interval_one: 'Usually orders every day',
    interval_other: 'Usually orders every {{count}} days',
    repeat: 'Repeat',
  },
};
