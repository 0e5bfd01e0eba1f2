import {STATUSES} from '@ongi/rules/bookings/vocabulary';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {ViewChips} from '../../components/controls/ViewChips.jsx';
import {useGoToTab} from '../../components/screen/navigation.js';
import {Screen} from '../../components/screen/Screen.jsx';
import {RowsSkeleton} from '../../components/skeleton/Skeleton.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {PagedList} from '../../components/states/PagedList.jsx';
import {itemsOf, useBookingListQuery} from '../../store/bookings.js';
import {BookingRow} from './BookingRow.jsx';
import {ListHeader} from './ListHeader.jsx';

const renderBooking = ({item}) => <BookingRow booking={item} />;

function NoBookings({status, onShowAll}) {
  const {t} = useTranslation();
  const goToTab = useGoToTab();
  return status ? (
    <EmptyState
      icon="calendar-blank-outline"
      title={t(`bookings.list.noneWithStatus.${status}`)}>
      <Button
        kind="outline"
        label={t('bookings.list.showAll')}
        onPress={onShowAll}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="calendar-heart"
      title={t('bookings.list.empty')}
      message={t('bookings.list.emptyHelp')}>
      <Button
        label={t('bookings.findPlace')}
        onPress={() => goToTab('Discover')}
      />
    </EmptyState>
  );
}

export default function MyBookings() {
  const {t} = useTranslation();
  const [status, setStatus] = useState(null);
  const query = useBookingListQuery(status);
  const hasRows = itemsOf(query.currentData).length > 0;
  return (
    <Screen title={t('common.tabs.MyBookings')}>
      <ViewChips
        label={t('bookings.list.filter')}
        views={[null, ...STATUSES]}
        current={status}
        labelOf={each => t(each ? `common.status.${each}` : 'common.all')}
        onSelect={setStatus}
      />
      <PagedList
        key={status}
        query={query}
        skeleton={<RowsSkeleton withPhoto />}
        renderItem={renderBooking}
        ListHeaderComponent={
          hasRows ? <ListHeader showsNextVisit={!status} /> : null
        }
        empty={<NoBookings status={status} onShowAll={() => setStatus(null)} />}
      />
    </Screen>
  );
}
