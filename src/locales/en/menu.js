export const menu = {
  admin: 'Admin',
  teamSales: 'Team sales',
  sellers: 'Sellers',
  branding: 'Branding',
  erpConnection: 'ERP connection',
  erpSynced: 'Synced {{time}}',
  erpNeverSynced: 'Not synced yet',
  thisPhone: 'This phone',
  settings: 'Settings',
  support: 'Support',
};
