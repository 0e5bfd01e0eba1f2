import {CATEGORIES, CONCERNS} from '@ongi/rules/places/vocabulary';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAnnouncement} from '../../components/hooks/useAnnouncement.js';
import {Band} from '../../components/layout/Band.jsx';
import {Text} from '../../components/Text.jsx';
import {space} from '../../theme.js';
import {ChoiceChips} from './ChoiceChips.jsx';

/** The head of the list: the chips, and a `summary` of what they found. */
export function Needs({filters, onChange, summary}) {
  const {t} = useTranslation();
  useAnnouncement(summary);
  return (
    <>
      <Band style={styles.band}>
        {/* A search needs the room, as the keyboard covers half the screen. */}
        {filters.search === '' && (
          <>
            <Text variant="section" heading={2} style={styles.inset}>
              {t('discover.needs')}
            </Text>
            <Text color="secondary" style={[styles.inset, styles.hint]}>
              {t('discover.needsHint')}
            </Text>
          </>
        )}
        <ChoiceChips
          filter="concern"
          words="concerns"
          allLabel={t('common.all')}
          values={CONCERNS}
          chosen={filters.concern}
          onChange={onChange}
        />
      </Band>
      <ChoiceChips
        filter="category"
        words="categories"
        allLabel={t('discover.allCategories')}
        values={CATEGORIES}
        chosen={filters.category}
        onChange={onChange}
      />
      <Text
        weight="medium"
        color="secondary"
        aria-live="polite"
        style={[styles.inset, styles.summary]}>
        {summary}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  band: {gap: space.xs, paddingTop: space.gutter},
  hint: {marginBottom: space.xs},
  inset: {paddingHorizontal: space.gutter},
  summary: {minHeight: 40, paddingTop: space.sm, paddingBottom: space.md},
});
