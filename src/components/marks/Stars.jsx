import {RATINGS} from '@ongi/rules/reviews/limits';
import {useTranslation} from 'react-i18next';
import {Icon} from '../Icon.jsx';
import {Inline} from '../layout/Layout.jsx';

function iconOf(fill) {
  if (fill >= 0.75) {
    return 'star';
  }
  return fill >= 0.25 ? 'star-half-full' : 'star-outline';
}

/** A rating, drawn to the nearest half star. */
export function Stars({rating, size = 16}) {
  const {t} = useTranslation();
  return (
    <Inline
      accessible
      role="img"
      aria-label={t('common.stars', {rating: Number(rating.toFixed(1))})}
      gap="none">
      {RATINGS.map(star => (
        <Icon
          key={star}
          name={iconOf(rating - star + 1)}
          size={size}
          color="brand"
        />
      ))}
    </Inline>
  );
}
