import {canMessageDesk, isVisitAhead} from '@ongi/rules/bookings/visit';
import {localAddress} from '@ongi/rules/places/mapLinks';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {Band} from '../../components/layout/Band.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {
  ActionBar,
  Screen,
  ScrollBody,
} from '../../components/screen/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {Text} from '../../components/Text.jsx';
import {useBookingQuery} from '../../store/bookings.js';
import {useServerNow} from '../../store/clock.js';
import {DeskMessages} from './DeskMessages.jsx';
import {DriverSheet} from './DriverSheet.jsx';
import {GettingThere} from './GettingThere.jsx';
import {Ticket} from './Ticket.jsx';

function Pass({booking}) {
  const {t} = useTranslation();
  const now = useServerNow();
  const [showsDriver, setShowsDriver] = useState(false);
  const isVisitDay = canMessageDesk(booking, now);
  return (
    <>
      <ScrollBody>
        <Band>
          <Stack padded>
            <Text center>{t('bookings.pass.showAtDesk')}</Text>
            <Ticket booking={booking} />
          </Stack>
        </Band>
        {isVisitDay && <DeskMessages booking={booking} />}
        <GettingThere booking={booking} />
        {!isVisitDay && isVisitAhead(booking, now) && (
          <Section
            title={t('bookings.pass.messages')}
            hint={t('bookings.pass.messagesLater')}
          />
        )}
      </ScrollBody>
      {localAddress(booking.place) ? (
        <ActionBar>
          <Button
            icon="taxi"
            label={t('bookings.pass.showDriver')}
            onPress={() => setShowsDriver(true)}
          />
        </ActionBar>
      ) : null}
      {showsDriver && (
        <DriverSheet
          place={booking.place}
          onClose={() => setShowsDriver(false)}
        />
      )}
    </>
  );
}

export default function VisitPass({route, navigation}) {
  const {t} = useTranslation();
  const {bookingId} = route.params;
  const query = useBookingQuery(bookingId);
  return (
    <Screen title={t('bookings.pass.title')}>
      <Loaded query={query}>
        {booking =>
          booking.status === 'confirmed' ? (
            <Pass booking={booking} />
          ) : (
            <EmptyState
              icon="ticket-outline"
              title={t('bookings.pass.none')}
              message={t('bookings.pass.noneHelp')}>
              <Button
                label={t('bookings.pass.viewBooking')}
                onPress={() => navigation.popTo('BookingDetail', {bookingId})}
              />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
