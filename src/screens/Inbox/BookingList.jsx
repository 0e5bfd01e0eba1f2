import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSteadyHandler} from '../../components/hooks/useSteadyHandler.js';
import {SplitView, useIsWide} from '../../components/layout/SplitView.jsx';
import {RowsSkeleton} from '../../components/skeleton/Skeleton.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {PagedList} from '../../components/states/PagedList.jsx';
import {Text} from '../../components/Text.jsx';
import {useServerNow} from '../../store/clock.js';
import {space} from '../../theme.js';
import {BookingPanel} from '../DeskBooking/BookingPanel.jsx';
import {BookingRow} from './BookingRow.jsx';

/**
 * A desk's bookings under `header`. One opens beside the list in a wide window,
 * and as a screen otherwise. `order` tells how they are sorted.
 */
export function BookingList({query, header, order, empty}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const now = useServerNow();
  const [openId, setOpenId] = useState(null);
  const open = useSteadyHandler(bookingId =>
    isWide
      ? setOpenId(bookingId)
      : navigation.navigate('DeskBooking', {bookingId}),
  );
  const hasRows = query.currentData?.pages[0].items.length > 0;

  const list = (
    <>
      {header}
      <PagedList
        key={order}
        query={query}
        skeleton={<RowsSkeleton withPhoto />}
        empty={empty}
        ListHeaderComponent={
          hasRows ? (
            <Text variant="caption" style={styles.order}>
              {`${order} · ${t('common.koreaTime')}`}
            </Text>
          ) : null
        }
        renderItem={({item}) => (
          <BookingRow
            stored={item}
            now={now}
            current={isWide && item.id === openId}
            onOpen={open}
          />
        )}
      />
    </>
  );
  const detail = openId ? (
    <BookingPanel bookingId={openId} />
  ) : (
    <EmptyState
      icon="gesture-tap"
      title={t('desk.inbox.pickOne')}
      message={t('desk.inbox.pickOneHelp')}
    />
  );
  // Turning a tablet upright must not lose a reason that is being typed.
  return (
    <SplitView
      list={list}
      detail={detail}
      openKey={openId}
      onClose={() => setOpenId(null)}
    />
  );
}

const styles = StyleSheet.create({
  order: {
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
