import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {useServerUrl} from '../../components/hooks/serverUrl.js';
import {useToast} from '../../components/overlays/Toast.jsx';
import {useDevice} from '../../device/context.js';

/** The link opens the place in a browser, so its reader needs no app. */
export function ShareButton({place}) {
  const {t} = useTranslation();
  const device = useDevice();
  const toast = useToast();
  const url = `${useServerUrl()}/app/places/${place.id}`;

  async function share() {
    try {
      if ((await device.share({title: place.name, url})) === 'copied') {
        toast(t('discover.place.linkCopied'));
      }
    } catch {
      toast(t('discover.place.shareFailed'));
    }
  }

  return (
    <IconButton
      icon="share-variant-outline"
      label={t('discover.place.share')}
      onPress={share}
    />
  );
}
