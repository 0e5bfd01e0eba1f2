import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton.jsx';
import {useServerUrl} from '../../components/serverUrl.js';
import {useToast} from '../../components/Toast.jsx';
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
