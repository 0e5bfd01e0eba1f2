import {formatInstant} from '@ongi/rules/format';
import {refusals} from '@ongi/rules/refusals';
import {MINUTE_MS} from '@ongi/rules/time';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useOnline} from '../../device/context.js';
import {useLanguage} from '../../strings/Language.jsx';
import {palette, space} from '../../theme.js';
import {IconButton} from '../controls/IconButton.jsx';
import {useAnnouncement} from '../hooks/useAnnouncement.js';
import {Icon} from '../Icon.jsx';
import {Inline} from '../layout/Layout.jsx';
import {Text} from '../Text.jsx';

function useUpdatedText(updatedAt) {
  const {t} = useTranslation();
  const language = useLanguage();
  const amount = Math.floor((Date.now() - updatedAt) / MINUTE_MS);
  if (amount < 1) {
    return t('common.updatedJustNow');
  }
  return amount < 60
    ? t('common.updatedMinutesAgo', {amount})
    : t('common.updatedAt', {time: formatInstant(updatedAt, language)});
}

function Banner({isOffline, query}) {
  const {t} = useTranslation();
  const cause = t(isOffline ? 'common.offline' : 'common.refreshFailed');
  const updated = useUpdatedText(query.fulfilledTimeStamp);
  useAnnouncement(cause);
  return (
    <Inline role="status" aria-live="polite" style={styles.banner}>
      <Icon
        name={isOffline ? 'wifi-off' : 'alert-circle-outline'}
        size={18}
        color="page"
      />
      <Inline wrap grow style={styles.words}>
        <Text weight="bold" color="page">
          {cause}
        </Text>
        <Text variant="caption" color="page">
          {updated}
        </Text>
      </Inline>
      <IconButton
        icon="refresh"
        size={20}
        color="page"
        label={t('common.retry')}
        onPress={() => query.refetch()}
      />
    </Inline>
  );
}

/** Tells when a query's result is a saved copy, why, and how old it is. */
export function StaleBanner({query}) {
  const isOffline = !useOnline() || query.error?.code === refusals.offline.code;
  return isOffline || query.error ? (
    <Banner isOffline={isOffline} query={query} />
  ) : null;
}

const styles = StyleSheet.create({
  banner: {
    paddingLeft: space.gutter,
    paddingRight: space.xs,
    backgroundColor: palette.prose,
  },
  words: {rowGap: 0},
});
