import {useNavigation} from '@react-navigation/native';
import {SpringPressable} from '../../components';
import {ROUTES} from '../../navigation/routes';

export function ItemLink({item, priceTableId, ...pressableProps}) {
  const navigation = useNavigation();

  return (
    <SpringPressable
      onPress={() =>
        navigation.navigate(ROUTES.itemDetail, {itemId: item.id, priceTableId})
      }
      {...pressableProps}
    />
  );
}
