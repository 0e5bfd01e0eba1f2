import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Sheet} from '../../components/overlays/Sheet.jsx';
import {PlacePage} from '../PlaceDetail/PlacePage.jsx';

const PHONE_WIDTH = 430;

export function PreviewSheet({place, onClose}) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  return (
    <Sheet
      title={t('admin.places.previewTitle')}
      onClose={onClose}
      list={
        <View style={[styles.phone, {height}]}>
          <PlacePage place={place} preview />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  phone: {
    width: '100%',
    maxWidth: PHONE_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
  },
});
