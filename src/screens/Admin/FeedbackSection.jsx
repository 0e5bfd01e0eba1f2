import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyState} from '../../components/EmptyState.jsx';
import {Stack} from '../../components/Layout.jsx';
import {PagedList} from '../../components/PagedList.jsx';
import {useAdminFeedbackInfiniteQuery} from '../../store/admin.js';
import {column, space} from '../../theme.js';
import {FeedbackRow} from './lists/FeedbackRow.jsx';
import {ViewChips} from './lists/ViewChips.jsx';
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
