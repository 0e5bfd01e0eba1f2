import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {useAttempt} from '../../components/hooks/useAttempt.js';
import {Divider, Stack} from '../../components/layout/Layout.jsx';
import {useToast} from '../../components/overlays/Toast.jsx';
import {Screen} from '../../components/screen/Screen.jsx';
import {RowsSkeleton} from '../../components/skeleton/Skeleton.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {Notice, ProblemNotice} from '../../components/states/Notice.jsx';
import {LazyList} from '../../components/states/PagedList.jsx';
import {
  useBlockedAuthorsQuery,
  useUnblockAuthorMutation,
} from '../../store/reviews.js';
import {Author, useAuthorName} from '../PlaceReviews/Author.jsx';

function BlockedAuthor({author}) {
  const {t} = useTranslation();
  const toast = useToast();
  const name = useAuthorName(author);
  const [unblock] = useUnblockAuthorMutation();
  const {attempt, pending, problem} = useAttempt(async () => {
    await unblock(author.id).unwrap();
    toast(t('reviews.blocked.unblocked', {name}));
  });
  return (
    <Stack padded>
      <Author author={author}>
        <Button
          kind="outline"
          label={t('reviews.blocked.unblock')}
          aria-label={t('reviews.blocked.unblockName', {name})}
          pending={pending}
          onPress={attempt}
        />
      </Author>
      <ProblemNotice problem={problem} />
    </Stack>
  );
}

const renderAuthor = ({item}) => <BlockedAuthor author={item} />;

export default function BlockedAuthors() {
  const {t} = useTranslation();
  const query = useBlockedAuthorsQuery();
  return (
    <Screen title={t('reviews.blocked.title')}>
      <Loaded query={query} skeleton={<RowsSkeleton />}>
        {({items}) => (
          <LazyList
            data={items}
            renderItem={renderAuthor}
            onRefresh={query.refetch}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={
              items.length > 0 ? (
                <Stack padded>
                  <Notice message={t('reviews.blocked.hint')} />
                </Stack>
              ) : null
            }
            empty={
              <EmptyState
                icon="account-cancel-outline"
                title={t('reviews.blocked.empty')}
                message={t('reviews.blocked.emptyHelp')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
