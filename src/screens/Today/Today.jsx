import {MAX_SEARCH_LENGTH} from '@ongi/rules/desk/limits';
import {formatDate} from '@ongi/rules/format';
import {koreaDate} from '@ongi/rules/time';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {SearchField} from '../../components/forms/TextField.jsx';
import {useSettled} from '../../components/hooks/useSettled.js';
import {Band} from '../../components/layout/Band.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {Screen} from '../../components/screen/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {Text} from '../../components/Text.jsx';
import {useServerNow} from '../../store/clock.js';
import {
  useTodayInfiniteQuery,
  useVisitSearchInfiniteQuery,
} from '../../store/desk.js';
import {useLanguage} from '../../strings/Language.jsx';
import {BookingList} from '../Inbox/BookingList.jsx';
import {SignedInAs} from '../Inbox/SignedInAs.jsx';

export default function Today() {
  const {t} = useTranslation();
  const language = useLanguage();
  const date = koreaDate(useServerNow());
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  const today = useTodayInfiniteQuery({date});
  const matches = useVisitSearchInfiniteQuery({search}, {skip: !search});

  const header = (
    <Band>
      <Stack padded>
        <Text variant="title" heading={2}>
          {formatDate(date, language)}
        </Text>
        <SearchField
          label={t('desk.today.search')}
          maxLength={MAX_SEARCH_LENGTH}
          value={typed}
          onChangeText={setTyped}
        />
      </Stack>
    </Band>
  );
  const empty = search ? (
    <EmptyState
      icon="magnify"
      title={t('desk.today.noMatch')}
      message={t('desk.today.noMatchHelp')}>
      <Button
        kind="outline"
        label={t('desk.today.clearSearch')}
        onPress={() => setTyped('')}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="tea-outline"
      title={t('desk.today.empty')}
      message={t('desk.today.emptyHelp')}
    />
  );
  return (
    <Screen wide title={t('common.tabs.Today')} action={<SignedInAs />}>
      <BookingList
        query={search ? matches : today}
        order={t(search ? 'desk.today.matches' : 'desk.today.order')}
        header={header}
        empty={empty}
      />
    </Screen>
  );
}
