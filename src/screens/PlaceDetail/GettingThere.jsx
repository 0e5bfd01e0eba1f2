import {mapLinks} from '@ongi/rules/places/mapLinks';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Fact} from '../../components/layout/Row.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Photo} from '../../components/photos/Photo.jsx';
import {OpenInMaps} from '../../components/places/OpenInMaps.jsx';
import {Text} from '../../components/Text.jsx';
import {PinCard} from './PinCard.jsx';

export function GettingThere({place}) {
  const {t} = useTranslation();
  const {address, addressKo, mapUrl} = place;
  const details = [
    // Without a map, the pin card names the station.
    ['station', 'subway-variant', mapUrl && place.nearestStation],
    ['directions', 'walk', place.directions],
    ['phone', 'phone-outline', place.phone],
  ].filter(([, , text]) => text);
  if (!mapLinks(place) && !place.nearestStation && details.length === 0) {
    return null;
  }
  return (
    <Section title={t('discover.place.location')}>
      {mapUrl ? (
        <Photo
          full
          url={mapUrl}
          label={t('discover.place.map', {name: place.name})}
          style={styles.map}
        />
      ) : (
        <PinCard place={place} />
      )}
      {address || addressKo ? (
        <Fact icon="map-marker-outline" label={t('discover.place.address')}>
          <Text>{address}</Text>
          {address && addressKo && '\n'}
          <Text lang="ko" color="caption">
            {addressKo}
          </Text>
        </Fact>
      ) : null}
      {details.map(([name, icon, text]) => (
        <Fact key={name} icon={icon} label={t(`discover.place.${name}`)}>
          {text}
        </Fact>
      ))}
      <OpenInMaps place={place} />
    </Section>
  );
}

const styles = StyleSheet.create({
  map: {aspectRatio: 2},
});
