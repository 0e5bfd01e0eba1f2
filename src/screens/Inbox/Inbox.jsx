import {DESK_GROUPS} from '@ongi/rules/bookings/vocabulary';
import {MAX_COUNTED} from '@ongi/rules/desk/limits';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextTabs} from '../../components/controls/TextTabs.jsx';
import {Screen} from '../../components/screen/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {useInboxCountsQuery, useInboxInfiniteQuery} from '../../store/desk.js';
import {useAskForPush} from '../../store/push.js';
import {useUser} from '../../store/session.js';
import {BookingList} from './BookingList.jsx';
import {PausedNotice} from './PausedNotice.jsx';
import {SignedInAs} from './SignedInAs.jsx';

const iconOfGroup = {
  new: 'inbox-outline',
  upcoming: 'calendar-check-outline',
  past: 'history',
};

export default function Inbox() {
  const {t} = useTranslation();
  const role = useUser()?.role;
  const [group, setGroup] = useState('new');
  const bookings = useInboxInfiniteQuery({group});
  const counts = useInboxCountsQuery();
  const askForPush = useAskForPush();
  useEffect(() => {
    askForPush();
  }, [askForPush]);

  const tabs = DESK_GROUPS.map(key => {
    const label = t(`desk.inbox.${key}.tab`);
    const count = counts.data?.[key];
    return count >= MAX_COUNTED
      ? {key, label: `${label} ${count - 1}+`}
      : {key, label, count};
  });
  const refetch = () => Promise.all([bookings.refetch(), counts.refetch()]);

  return (
    <Screen wide title={t('common.tabs.Inbox')} action={<SignedInAs />}>
      <BookingList
        query={{...bookings, refetch}}
        order={t(`desk.inbox.${group}.order`)}
        header={
          <>
            <TextTabs tabs={tabs} current={group} onSelect={setGroup} />
            {role === 'staff' && <PausedNotice />}
          </>
        }
        empty={
          <EmptyState
            icon={iconOfGroup[group]}
            title={t(`desk.inbox.${group}.empty`)}
            message={t(
              role === 'curator'
                ? 'desk.inbox.curatorHelp'
                : `desk.inbox.${group}.emptyHelp`,
            )}
          />
        }
      />
    </Screen>
  );
}
