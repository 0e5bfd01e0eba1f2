import {useTranslation} from 'react-i18next';
import {PhotoTray} from '../../components/forms/PhotoTray.jsx';

export function PhotosTab({form, uploads}) {
  const {t} = useTranslation();
  return (
    <PhotoTray
      cover
      uploads={uploads}
      label={t('admin.fields.photos')}
      hint={t('admin.hints.photos')}
      problem={form.formState.errors.photos?.message}
    />
  );
}
