import {ItemDetailScreen} from '../../screens/catalog/detail/ItemDetailScreen';
import {PhotoViewerScreen} from '../../screens/catalog/detail/PhotoViewerScreen';
import {PasteOrderScreen} from '../../screens/paste/PasteOrderScreen';
import {ROUTES} from '../routes';

export const catalogScreens = [
  {name: ROUTES.itemDetail, component: ItemDetailScreen},
  {
    name: ROUTES.photoViewer,
    component: PhotoViewerScreen,
    // The back swipe would compete with dragging an enlarged photo.
    options: {animation: 'fade', gestureEnabled: false},
  },
  {name: ROUTES.pasteOrder, component: PasteOrderScreen},
];
