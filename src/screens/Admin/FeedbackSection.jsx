import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ViewChips} from '../../components/controls/ViewChips.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {PagedList} from '../../components/states/PagedList.jsx';
import {useAdminFeedbackInfiniteQuery} from '../../store/admin.js';
import {column, space} from '../../theme.js';
import {FeedbackRow} from './lists/FeedbackRow.jsx';
import {sectionIcons} from './sectionIcons.js';

const VIEWS = ['open', 'handled'];

export function FeedbackSection() {
  const {t} = useTranslation();
  const [view, setView] = useState('open');
  const query = useAdminFeedbackInfiniteQuery({handled: view === 'handled'});
  return (
    <Stack gap="none" grow style={styles.section}>
      <ViewChips
        label={t('admin.show')}
        views={VIEWS}
        current={view}
        labelOf={name => t(`admin.feedback.views.${name}`)}
        onSelect={setView}
      />
      <PagedList
        query={query}
        renderItem={({item}) => <FeedbackRow feedback={item} />}
        empty={
          <EmptyState
            icon={sectionIcons.feedback}
            title={t(`admin.feedback.empty.${view}.title`)}
            message={t(`admin.feedback.empty.${view}.message`)}
          />
        }
      />
    </Stack>
  );
}

const styles = StyleSheet.create({section: {...column, paddingTop: space.sm}});
