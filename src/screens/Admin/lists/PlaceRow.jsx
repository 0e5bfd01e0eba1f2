import {gapsOf} from '@ongi/rules/admin/checklist';
import {useTranslation} from 'react-i18next';
import {Tag} from '../../../components/marks/Tag.jsx';
import {RecordRow} from './RecordRow.jsx';

export function PlaceStatus({place: {published, requestsPaused}}) {
  const {t} = useTranslation();
  if (!published) {
    return <Tag icon="pencil-outline" label={t('admin.places.draft')} />;
  }
  return requestsPaused ? (
    <Tag tone="waiting" icon="pause" label={t('admin.places.paused')} />
  ) : (
    <Tag tone="good" icon="check-circle" label={t('admin.fields.published')} />
  );
}

export function PlaceRow({item: place, ...props}) {
  const {t} = useTranslation();
  // A draft is expected to be unfinished.
  const gaps = place.published ? gapsOf(place) : [];
  return (
    <RecordRow
      {...props}
      photo={place.photos[0]}
      title={place.name}
      lines={[[t(`catalog.categories.${place.category}`), place.area]]}
      tags={
        <>
          <PlaceStatus place={place} />
          {gaps.map(gap => (
            <Tag
              key={gap}
              tone="waiting"
              icon="alert-outline"
              label={t(`admin.checklist.${gap}.missing`)}
            />
          ))}
        </>
      }
    />
  );
}
