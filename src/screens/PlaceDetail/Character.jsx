import {useTranslation} from 'react-i18next';
import {Stack} from '../../components/layout/Layout.jsx';
import {Text} from '../../components/Text.jsx';
import {FeatureBand, FeatureList} from './FeatureBand.jsx';

const TRAITS = ['concept', 'vibe', 'signatureCare'];

/** What sets a place apart. */
export function Character({place}) {
  const {t} = useTranslation();
  const traits = TRAITS.filter(trait => place[trait]);
  if (traits.length + place.highlights.length === 0) {
    return null;
  }
  return (
    <FeatureBand title={t('discover.place.special')}>
      {traits.map(trait => (
        <Stack key={trait} gap="xs">
          <Text variant="subtitle" heading={3}>
            {t(`discover.place.${trait}`)}
          </Text>
          <Text>{place[trait]}</Text>
        </Stack>
      ))}
      {place.highlights.length > 0 && (
        <FeatureList
          title={t('discover.place.highlights')}
          icon="creation"
          points={place.highlights}
        />
      )}
    </FeatureBand>
  );
}
