import {MIRROR_DIRECTORY} from '../services/mirror/shareMirror';
import {PhotoCache} from '../services/photos/PhotoCache';
import {UserDatabase} from '../services/storage/UserDatabase';
import {CatalogStore} from './CatalogStore';
import {CustomerStore} from './CustomerStore';
import {DraftStore} from './DraftStore';
import {MirrorEmailStore} from './MirrorEmailStore';
import {OrderStore} from './OrderStore';
import {PurchaseHistoryStore} from './PurchaseHistoryStore';
import {SyncStore} from './SyncStore';

/** The stores over one user's database. */
export class UserStores {
  static async open({
    services,
    api,
    credentials,
    queryClient,
    session,
    userId,
  }) {
    const database = new UserDatabase(services.storage, userId);
    await database.open();
    const orders = new OrderStore({database});
    await orders.open();

    const catalog = new CatalogStore({database, session});
    const customers = new CustomerStore({database, userId});
    const photos = new PhotoCache({files: services.files, api, userId});
    return new UserStores(
      {database, queryClient, files: services.files},
      {
        catalog,
        customers,
        orders,
        photos,
        drafts: new DraftStore({session, catalog, customers, orders}),
        purchaseHistory: new PurchaseHistoryStore({orders, customers}),
        mirrorEmails: new MirrorEmailStore({database}),
        sync: new SyncStore({
          services,
          api,
          credentials,
          queryClient,
          database,
          session,
          photos,
        }),
      },
    );
  }

  constructor({database, queryClient, files}, stores) {
    this.files = files;
    this.database = database;
    this.queryClient = queryClient;
    this.stores = stores;
  }

  startSync() {
    this.stores.sync.start();
  }

  stopSync() {
    this.stores.sync.stop();
  }

  async erase() {
    await this.stores.photos.clear();
    await this.files.remove(MIRROR_DIRECTORY);
    await this.database.erase();
  }

  async dispose() {
    this.stopSync();
    this.stores.photos.dispose();
    this.queryClient.clear();
    await this.database.close();
  }
}
