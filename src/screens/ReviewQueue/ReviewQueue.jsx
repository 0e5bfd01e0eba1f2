import {MAX_QUEUE_SEARCH_LENGTH} from '@ongi/rules/reviews/limits';
import {QUEUE_FILTERS} from '@ongi/rules/reviews/vocabulary';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup} from '../../components/Chip.jsx';
import {EmptyState} from '../../components/EmptyState.jsx';
import {SearchField} from '../../components/forms/TextField.jsx';
import {Divider, Stack} from '../../components/Layout.jsx';
import {PagedList} from '../../components/PagedList.jsx';
import {useSettled} from '../../components/useSettled.js';
import {useReviewQueueInfiniteQuery} from '../../store/reviews.js';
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
      <Stack padded gap="sm">
        <SearchField
          label={t('reviews.queue.search')}
          maxLength={MAX_QUEUE_SEARCH_LENGTH}
          value={typed}
          onChangeText={setTyped}
        />
        <ChipGroup role="radiogroup" label={t('reviews.queue.show')}>
          {QUEUE_FILTERS.map(each => (
            <Chip
              key={each}
              role="radio"
              label={t(`reviews.queue.filters.${each}`)}
              selected={each === filter}
              onPress={() => setFilter(each)}
            />
          ))}
        </ChipGroup>
      </Stack>
      <Divider />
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
