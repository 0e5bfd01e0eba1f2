import {localAddress} from '@ongi/rules/places/mapLinks';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Divider, Stack} from '../../components/layout/Layout.jsx';
import {Sheet} from '../../components/overlays/Sheet.jsx';
import {Text} from '../../components/Text.jsx';
import {TIGHT_TEXT_SCALE} from '../../theme.js';

/** The address, large enough to read from the front seat. */
export function DriverSheet({place, onClose}) {
  const {t} = useTranslation();
  return (
    <Sheet title={t('bookings.pass.showDriver')} onClose={onClose}>
      <Stack gap="lg" lang="ko">
        <Text variant="title" color="brand">
          {t('bookings.pass.driverKo')}
        </Text>
        <Text
          variant="display"
          selectable
          lineBreakStrategyIOS="hangul-word"
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          style={styles.address}>
          {localAddress(place)}
        </Text>
        <Stack gap="xs">
          <Text variant="title">{place.nameKo ?? place.name}</Text>
          {place.phone ? (
            <Text variant="title" weight="regular">
              {place.phone}
            </Text>
          ) : null}
        </Stack>
      </Stack>
      <Divider />
      <Text color="caption">{t('bookings.pass.driverMeaning')}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  address: {fontSize: 48, lineHeight: 60},
});
