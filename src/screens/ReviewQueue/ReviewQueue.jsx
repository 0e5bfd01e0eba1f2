import {MAX_QUEUE_SEARCH_LENGTH} from '@ongi/rules/reviews/limits';
import {QUEUE_FILTERS} from '@ongi/rules/reviews/vocabulary';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ViewChips} from '../../components/controls/ViewChips.jsx';
import {useSettled} from '../../components/hooks/useSettled.js';
import {Divider, Stack} from '../../components/layout/Layout.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {PagedList} from '../../components/states/PagedList.jsx';
import {useReviewQueueInfiniteQuery} from '../../store/reviews.js';
import {ListSearch} from '../Admin/lists/SearchedList.jsx';
import {QueuedReview} from './QueuedReview.jsx';

const renderReview = ({item}) => <QueuedReview review={item} />;

/** Admin's Reviews section. It fills its parent. */
export function ReviewQueue() {
  const {t} = useTranslation();
  const [filter, setFilter] = useState('all');
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  const query = useReviewQueueInfiniteQuery({filter, search});
  return (
    <Stack gap="none" grow>
      <ListSearch
        label={t('reviews.queue.search')}
        maxLength={MAX_QUEUE_SEARCH_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      <ViewChips
        label={t('admin.show')}
        views={QUEUE_FILTERS}
        current={filter}
        labelOf={each => t(`reviews.queue.filters.${each}`)}
        onSelect={setFilter}
      />
      <PagedList
        key={filter}
        query={query}
        renderItem={renderReview}
        ItemSeparatorComponent={Divider}
        empty={
          <EmptyState
            icon={search ? 'magnify' : 'shield-check-outline'}
            title={t(
              search
                ? 'reviews.queue.noMatch'
                : `reviews.queue.empty.${filter}`,
            )}
            message={t(
              search ? 'reviews.queue.noMatchHelp' : 'reviews.queue.emptyHelp',
            )}
          />
        }
      />
    </Stack>
  );
}
