import {hasHours} from '@ongi/rules/places/hours';
import {useTranslation} from 'react-i18next';
import {Inline, Stack} from '../../components/Layout.jsx';
import {Fact} from '../../components/Row.jsx';
import {Tag} from '../../components/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {OpenNow} from './OpenNow.jsx';

function Rating({place: {ratingAvg, ratingCount}}) {
  const {t} = useTranslation();
  return ratingCount > 0 ? (
    <Inline>
      <Tag tone="good" icon="star" label={ratingAvg.toFixed(1)} />
      <Text color="secondary">
        {t('discover.place.reviews', {count: ratingCount})}
      </Text>
    </Inline>
  ) : (
    <Tag tone="good" icon="creation" label={t('discover.card.new')} />
  );
}

export function TitleBlock({place, action}) {
  const {t} = useTranslation();
  return (
    <Stack gap="sm" padded>
      <Inline top>
        <Stack gap="xs" grow>
          {place.category ? (
            <Text variant="eyebrow">
              {t(`catalog.categories.${place.category}`)}
            </Text>
          ) : null}
          <Text variant="title" heading={2}>
            {place.name}
          </Text>
          {place.nameKo ? (
            <Text lang="ko" color="caption">
              {place.nameKo}
            </Text>
          ) : null}
        </Stack>
        {action}
      </Inline>
      <Rating place={place} />
      {place.area ? <Fact icon="map-marker-outline">{place.area}</Fact> : null}
      {hasHours(place) && <OpenNow place={place} />}
    </Stack>
  );
}
