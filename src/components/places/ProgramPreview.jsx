import {formatDuration, formatPrice} from '@ongi/rules/format';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Inline, Stack} from '../layout/Layout.jsx';
import {Photo} from '../photos/Photo.jsx';
import {Text} from '../Text.jsx';

/** What is being booked: photo, place, title, duration and price. */
export const ProgramPreview = memo(function PreviewOfProgram({
  photo,
  placeName,
  title,
  terms,
}) {
  const {t} = useTranslation();
  const price = formatPrice(terms.priceKrw);
  const summary = [
    formatDuration(terms.durationMin),
    terms.priceKrw > 0 ? t('bookings.perPerson', {price}) : price,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Inline gap="md">
      <Photo url={photo} style={styles.photo} />
      <Stack gap="xs" grow>
        <Text variant="eyebrow">{placeName}</Text>
        <Text variant="section" heading={2}>
          {title}
        </Text>
        {summary ? <Text color="secondary">{summary}</Text> : null}
      </Stack>
    </Inline>
  );
});

const styles = StyleSheet.create({
  photo: {width: 80, height: 80, alignSelf: 'flex-start'},
});
