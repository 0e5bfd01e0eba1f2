import {PERIODS} from '@ongi/rules/admin/vocabulary';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/controls/Button.jsx';
import {ViewChips} from '../../../components/controls/ViewChips.jsx';
import {Band} from '../../../components/layout/Band.jsx';
import {Stack} from '../../../components/layout/Layout.jsx';
import {useIsWide} from '../../../components/layout/SplitView.jsx';
import {ScrollBody} from '../../../components/screen/Screen.jsx';
import {EmptyState} from '../../../components/states/EmptyState.jsx';
import {Loaded} from '../../../components/states/Loaded.jsx';
import {
  useAdminOverviewQuery,
  useAdminSummaryQuery,
} from '../../../store/admin.js';
import {space} from '../../../theme.js';
import {NEW} from '../editing/EditorScreen.jsx';
import {DailyChart} from './DailyChart.jsx';
import {PlaceChart} from './PlaceChart.jsx';
import {ToDo} from './ToDo.jsx';
import {Totals} from './Totals.jsx';

function FirstSteps() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="storefront-outline"
      title={t('admin.overview.start.title')}
      message={t('admin.overview.start.message')}>
      <Button
        label={t('admin.places.add')}
        onPress={() => navigation.navigate('AdminPlace', {id: NEW})}
      />
      <Button
        kind="link"
        label={t('admin.overview.start.import')}
        onPress={() => navigation.navigate('SheetImport')}
      />
    </EmptyState>
  );
}

export function Overview({onOpen}) {
  const {t} = useTranslation();
  const isWide = useIsWide();
  const [days, setDays] = useState(30);
  const [sort, setSort] = useState('requests');
  const {data: summary} = useAdminSummaryQuery();
  // Skipping makes it fetch afresh each time Admin comes back into view.
  const query = useAdminOverviewQuery({days, sort}, {skip: !useIsFocused()});
  if (summary?.hasPlaces === false) {
    return <FirstSteps />;
  }
  // The last figures stay up while others load, so the page keeps its scroll.
  const figures = query.error ? query : {...query, currentData: query.data};
  return (
    <Loaded query={figures}>
      {overview => (
        <ScrollBody>
          <Band style={styles.band}>
            <ViewChips
              label={t('admin.overview.period')}
              views={PERIODS}
              current={days}
              labelOf={amount => t('admin.overview.days', {amount})}
              onSelect={setDays}
            />
            <Totals totals={overview.totals} />
          </Band>
          <Stack gap="none" style={isWide && styles.sideBySide}>
            <Stack grow={isWide}>
              {summary && <ToDo summary={summary} onOpen={onOpen} />}
            </Stack>
            <Stack grow={isWide}>
              <DailyChart daily={overview.daily} />
            </Stack>
          </Stack>
          <PlaceChart overview={overview} sort={sort} onSort={setSort} />
        </ScrollBody>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  band: {paddingVertical: space.sm, gap: space.sm},
  sideBySide: {flexDirection: 'row', gap: space.gutter},
});
