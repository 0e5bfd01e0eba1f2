import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ViewChips} from '../../components/controls/ViewChips.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {LazyList} from '../../components/states/PagedList.jsx';
import {space} from '../../theme.js';
import {PreviewRow} from './PreviewRow.jsx';
import {RowSheet} from './RowSheet.jsx';

const keyOf = ({line}) => `${line}`;

export function RowList({kind, views, header}) {
  const {t} = useTranslation();
  const [chosen, setChosen] = useState('all');
  const [openRow, setOpenRow] = useState(null);
  const filled = Object.keys(views).filter(view => views[view].length > 0);
  const current = filled.includes(chosen) ? chosen : 'all';
  const renderItem = useCallback(
    ({item}) => <PreviewRow kind={kind} row={item} onOpen={setOpenRow} />,
    [kind],
  );

  if (filled.length === 0) {
    return (
      <EmptyState
        icon="table-off"
        title={t('sheets.noRows.title')}
        message={t('sheets.noRows.message')}
      />
    );
  }
  return (
    <>
      <View style={styles.views}>
        <ViewChips
          label={t('sheets.views.label')}
          views={filled}
          current={current}
          labelOf={view =>
            t('sheets.views.counted', {
              view: t(`sheets.views.${view}`),
              count: views[view].length,
            })
          }
          onSelect={setChosen}
        />
      </View>
      <LazyList
        key={current}
        data={views[current]}
        keyExtractor={keyOf}
        renderItem={renderItem}
        ListHeaderComponent={current === 'all' ? header : null}
      />
      {openRow && <RowSheet row={openRow} onClose={() => setOpenRow(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  views: {paddingVertical: space.xs},
});
