import {useTranslation} from 'react-i18next';
import {CallButton} from '../../components/controls/CallButton.jsx';
import {Fact} from '../../components/layout/Row.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {OpenInMaps} from '../../components/places/OpenInMaps.jsx';
import {useBookingPlaceQuery} from '../../store/bookings.js';

export function GettingThere({booking: {id, place}}) {
  const {t} = useTranslation();
  const directions = useBookingPlaceQuery(id).currentData?.directions;
  const address = [place.address, place.addressKo].filter(Boolean).join('\n');
  const facts = [
    {name: 'address', icon: 'map-marker-outline', text: address},
    {name: 'station', icon: 'subway-variant', text: place.nearestStation},
    {name: 'directions', icon: 'walk', text: directions},
  ].filter(({text}) => text);

  return (
    <Section title={t('bookings.pass.gettingThere')}>
      {facts.map(({name, icon, text}) => (
        <Fact key={name} icon={icon} label={t(`bookings.pass.${name}`)}>
          {text}
        </Fact>
      ))}
      {place.phone ? (
        <CallButton
          phone={place.phone}
          label={t('bookings.pass.call', {phone: place.phone})}
        />
      ) : null}
      <OpenInMaps place={place} />
    </Section>
  );
}
