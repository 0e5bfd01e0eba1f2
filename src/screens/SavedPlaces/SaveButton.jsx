import {useTranslation} from 'react-i18next';
import {DiscButton} from '../../components/controls/DiscButton.jsx';
import {IconButton} from '../../components/controls/IconButton.jsx';

export function SaveButton({card, saved, setSaved, overPhoto, style}) {
  const {t} = useTranslation();
  const Heart = overPhoto ? DiscButton : IconButton;
  return (
    <Heart
      role="checkbox"
      aria-checked={saved}
      icon={saved ? 'heart' : 'heart-outline'}
      color={saved ? 'danger' : 'heading'}
      label={t('discover.saved.save', {name: card.name})}
      onPress={() => setSaved(card, !saved)}
      style={style}
    />
  );
}
