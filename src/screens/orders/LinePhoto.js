import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {ItemPhoto} from '../../components/ItemPhoto/ItemPhoto';
import {useStores} from '../../hooks/useStores';

export const LinePhoto = observer(function LinePhoto({itemId}) {
  const {catalog} = useStores();

  return (
    <ItemPhoto
      photoKey={catalog.getItem(itemId)?.photoKey}
      style={styles.photo}
    />
  );
});

const styles = StyleSheet.create({photo: {width: 48, height: 48, padding: 4}});
