import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Stack} from '../../components/layout/Layout.jsx';
import {MenuRow} from '../../components/layout/Row.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Photo} from '../../components/photos/Photo.jsx';
import {ScrollBody} from '../../components/screen/Screen.jsx';
import {Text} from '../../components/Text.jsx';
import {FeatureBand, FeatureList} from '../PlaceDetail/FeatureBand.jsx';
import {ConcernTags, PriceAndDuration} from '../PlaceDetail/ProgramFacts.jsx';

// Programs have no photos of their own, so they take turns with their place's.
const photoFor = ({photos, programs}, program) =>
  photos[programs.indexOf(program) % photos.length];

export const ProgramPage = memo(function PageOfProgram({
  place,
  program,
  onOpenPlace,
}) {
  const {t} = useTranslation();
  const photo = photoFor(place, program);
  return (
    <ScrollBody>
      {photo && <Photo full url={photo} style={styles.photo} />}
      <Stack gap="gutter" padded>
        <Stack gap="xs">
          <Text variant="eyebrow">{place.name}</Text>
          <Text variant="title" heading={2}>
            {program.title}
          </Text>
          <PriceAndDuration program={program} />
          {program.priceKrw > 0 && (
            <Text variant="caption">{t('discover.program.priceNote')}</Text>
          )}
        </Stack>
        {program.concerns.length > 0 && (
          <Stack gap="sm">
            <Text variant="subtitle" heading={3}>
              {t('discover.program.concerns')}
            </Text>
            <ConcernTags concerns={program.concerns} />
          </Stack>
        )}
      </Stack>
      {program.description ? (
        <Section title={t('discover.program.about')}>
          <Text>{program.description}</Text>
        </Section>
      ) : null}
      {program.includes.length > 0 && (
        <FeatureBand title={t('discover.program.includes')}>
          <FeatureList icon="check-circle" points={program.includes} />
        </FeatureBand>
      )}
      <MenuRow
        icon="storefront-outline"
        title={t('discover.program.viewPlace')}
        detail={t('discover.program.viewPlaceHint')}
        onPress={onOpenPlace}
      />
    </ScrollBody>
  );
});

const styles = StyleSheet.create({
  photo: {aspectRatio: 2, borderRadius: 0},
});
