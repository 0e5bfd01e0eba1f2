import {MAX_SEARCH_LENGTH} from '@ongi/rules/desk/limits';
import {formatDate} from '@ongi/rules/format';
import {koreaDate} from '@ongi/rules/time';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Band} from '../../components/Band.jsx';
import {Button} from '../../components/Button.jsx';
import {EmptyState} from '../../components/EmptyState.jsx';
import {SearchField} from '../../components/forms/TextField.jsx';
import {Stack} from '../../components/Layout.jsx';
import {Screen} from '../../components/Screen.jsx';
import {Text} from '../../components/Text.jsx';
import {useSettled} from '../../components/useSettled.js';
import {useServerNow} from '../../store/clock.js';
import {
  useTodayInfiniteQuery,
  useVisitSearchInfiniteQuery,
} from '../../store/desk.js';
import {useLanguage} from '../../strings/Language.jsx';
import {BookingList} from '../Inbox/BookingList.jsx';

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
    <Screen wide title={t('common.tabs.Today')}>
      <BookingList
        query={search ? matches : today}
        order={t(search ? 'desk.today.matches' : 'desk.today.order')}
        header={header}
        empty={empty}
      />
    </Screen>
  );
}
