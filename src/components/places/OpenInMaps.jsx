import {localAddress, mapLinks} from '@ongi/rules/places/mapLinks';
import {useTranslation} from 'react-i18next';
import {Linking, Platform, StyleSheet} from 'react-native';
import {useDevice} from '../../device/context.js';
import {Button} from '../controls/Button.jsx';
import {Inline, Stack} from '../layout/Layout.jsx';
import {useToast} from '../overlays/Toast.jsx';

/** Hands a place to a map app. Shows nothing for one with no pin and no address. */
export function OpenInMaps({place}) {
  const {t} = useTranslation();
  const device = useDevice();
  const toast = useToast();
  const links = mapLinks(place);
  const address = localAddress(place);
  if (!links) {
    return null;
  }

  const open = url =>
    Linking.openURL(url).catch(() => toast(t('discover.maps.openFailed')));

  async function copyAddress() {
    try {
      await device.copy(address);
      toast(t('discover.maps.copied'));
    } catch {
      toast(t('discover.maps.copyFailed'));
    }
  }

  return (
    <Stack gap="xs">
      <Button
        kind="outline"
        icon="map-outline"
        label={t('discover.maps.system')}
        onPress={() => open(links[Platform.OS])}
      />
      <Inline wrap style={styles.others}>
        {['naver', 'kakao'].map(app => (
          <Button
            key={app}
            kind="link"
            label={t(`discover.maps.${app}`)}
            onPress={() => open(links[app])}
          />
        ))}
        {address ? (
          <Button
            kind="link"
            label={t('discover.maps.copy')}
            onPress={copyAddress}
          />
        ) : null}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  others: {justifyContent: 'space-around', rowGap: 0},
});
