import {MAX_SEARCH_LENGTH} from '@ongi/rules/desk/limits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ViewChips} from '../../../components/controls/ViewChips.jsx';
import {SearchField} from '../../../components/forms/TextField.jsx';
import {useSettled} from '../../../components/hooks/useSettled.js';
import {RowsSkeleton} from '../../../components/skeleton/Skeleton.jsx';
import {EmptyState} from '../../../components/states/EmptyState.jsx';
import {PagedList} from '../../../components/states/PagedList.jsx';
import {space} from '../../../theme.js';
import {sectionIcons} from '../sectionIcons.js';

export const ListSearch = props => (
  <SearchField {...props} style={styles.search} />
);

/** One of `lists`, under its search field and its views. */
export function SearchedList({
  list: {section, useItems, ItemRow, views},
  firstView = 'all',
  currentId,
  onOpen,
}) {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const [view, setView] = useState(firstView);
  const search = useSettled(typed.trim());
  const query = useItems({...views?.[view], search});
  const emptyWords = search
    ? 'admin.noMatch'
    : `admin.${section}.empty.${view}`;
  return (
    <>
      <ListSearch
        label={t(`admin.${section}.search`)}
        maxLength={MAX_SEARCH_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      {views && (
        <ViewChips
          label={t('admin.show')}
          views={Object.keys(views)}
          current={view}
          labelOf={name => t(`admin.${section}.views.${name}`)}
          onSelect={setView}
        />
      )}
      <PagedList
        query={query}
        skeleton={<RowsSkeleton withPhoto />}
        extraData={currentId}
        renderItem={({item}) => (
          <ItemRow
            item={item}
            current={item.id === currentId}
            onPress={() => onOpen(item)}
          />
        )}
        empty={
          <EmptyState
            icon={search ? 'magnify' : sectionIcons[section]}
            title={t(`${emptyWords}.title`)}
            message={t(`${emptyWords}.message`)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    marginHorizontal: space.gutter,
    marginTop: space.md,
    marginBottom: space.xs,
  },
});
