import {formatDuration, formatPrice} from '@ongi/rules/format';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/Icon.jsx';
import {Inline} from '../../components/layout/Layout.jsx';
import {Tag} from '../../components/marks/Tag.jsx';
import {Text} from '../../components/Text.jsx';

export function PriceAndDuration({program}) {
  const price = formatPrice(program.priceKrw);
  const duration = formatDuration(program.durationMin);
  if (!price && !duration) {
    return null;
  }
  return (
    <Inline gap="md" wrap>
      {price && <Text variant="price">{price}</Text>}
      {duration && (
        <Inline gap="xs">
          <Icon name="timer-outline" size={16} color="secondary" />
          <Text color="secondary">{duration}</Text>
        </Inline>
      )}
    </Inline>
  );
}

export function ConcernTags({concerns}) {
  const {t} = useTranslation();
  return concerns.length > 0 ? (
    <Inline gap="xs" wrap>
      {concerns.map(concern => (
        <Tag
          key={concern}
          tone="good"
          label={t(`catalog.concerns.${concern}`)}
        />
      ))}
    </Inline>
  ) : null;
}
