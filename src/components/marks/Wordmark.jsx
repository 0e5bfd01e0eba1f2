import {useTranslation} from 'react-i18next';
import {Text} from '../Text.jsx';

export function Wordmark({large, ...props}) {
  const {t} = useTranslation();
  return (
    <Text
      variant={large ? 'display' : 'title'}
      color="brand"
      aria-label={t('common.appName')}
      center
      {...props}>
      {t('common.wordmark')}
    </Text>
  );
}
