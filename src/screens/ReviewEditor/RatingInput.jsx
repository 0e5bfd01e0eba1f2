import {RATINGS} from '@ongi/rules/reviews/limits';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Text} from '../../components/Text.jsx';

/** `value` is 0 until a star is chosen. */
export function RatingInput({value, onChange}) {
  const {t} = useTranslation();
  return (
    <Stack gap="xs" style={styles.centered}>
      <Text variant="title" heading={2} center>
        {t('reviews.editor.question')}
      </Text>
      <Inline role="radiogroup" aria-label={t('reviews.editor.question')}>
        {RATINGS.map(rating => (
          <IconButton
            key={rating}
            role="radio"
            aria-checked={rating === value}
            label={t('reviews.stars', {count: rating})}
            icon={rating <= value ? 'star' : 'star-outline'}
            color="brand"
            size={42}
            onPress={() => onChange(rating)}
          />
        ))}
      </Inline>
      <Text weight="medium" color={value ? 'brand' : 'caption'}>
        {t(`reviews.editor.verdicts.${value}`)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  centered: {alignItems: 'center'},
});
