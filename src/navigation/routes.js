export const ROUTES = {
  signIn: 'SignIn',
  acceptInvitation: 'AcceptInvitation',
  forgotPassword: 'ForgotPassword',
  resetPassword: 'ResetPassword',
  accountRemoved: 'AccountRemoved',
  firstSync: 'FirstSync',

  tabs: 'Tabs',
  home: 'Home',
  catalog: 'Catalog',
  customers: 'Customers',
  orders: 'Orders',
  menu: 'Menu',

  itemDetail: 'ItemDetail',
  photoViewer: 'PhotoViewer',
  pasteOrder: 'PasteOrder',

  customerDetail: 'CustomerDetail',
  customerForm: 'CustomerForm',
  customerPicker: 'CustomerPicker',

  orderEditor: 'OrderEditor',
  orderDetail: 'OrderDetail',
  sendMirror: 'SendMirror',

  sync: 'Sync',
  settings: 'Settings',
  changePassword: 'ChangePassword',
  support: 'Support',

  teamSales: 'TeamSales',
  sellers: 'Sellers',
  sellerForm: 'SellerForm',
  branding: 'Branding',
  erpConnection: 'ErpConnection',
};
