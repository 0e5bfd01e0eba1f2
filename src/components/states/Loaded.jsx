import {refusals} from '@ongi/rules/refusals';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useProblemText} from '../../strings/Language.jsx';
import {Button} from '../controls/Button.jsx';
import {useGoHome} from '../screen/navigation.js';
import {PageSkeleton} from '../skeleton/Skeleton.jsx';
import {EmptyState} from './EmptyState.jsx';
import {StaleBanner} from './StaleBanner.jsx';

// A saved copy must not outlive the right to see it.
const isGone = error => [403, 404].includes(error?.status);

function LoadFailure({query: {error, refetch}}) {
  const {t} = useTranslation();
  const goHome = useGoHome();
  const message = useProblemText(error.message);
  if (isGone(error) || error.fields?.id) {
    return (
      <EmptyState
        icon="compass-off-outline"
        title={t('common.notFound')}
        message={t('common.notFoundHelp')}>
        <Button kind="outline" label={t('common.goHome')} onPress={goHome} />
      </EmptyState>
    );
  }
  const words =
    error.code === refusals.offline.code
      ? {
          icon: 'wifi-off',
          title: t('common.offline'),
          message: t('common.offlineEmpty'),
        }
      : {icon: 'alert-circle-outline', title: t('common.loadFailed'), message};
  return (
    <EmptyState {...words}>
      <Button kind="outline" label={t('common.retry')} onPress={refetch} />
    </EmptyState>
  );
}

/** Gives a query its loading, failed and offline states. `children` gets the data. */
export function Loaded({query, skeleton = <PageSkeleton />, children}) {
  const {currentData, error} = query;
  if (currentData === undefined || isGone(error)) {
    return error && !query.isFetching ? (
      <ScrollView contentContainerStyle={styles.failure}>
        <LoadFailure query={query} />
      </ScrollView>
    ) : (
      skeleton
    );
  }
  return (
    <>
      <StaleBanner query={query} />
      {children(currentData)}
    </>
  );
}

const styles = StyleSheet.create({failure: {flexGrow: 1}});
