import {bookingRefusals} from '@ongi/rules/bookings/refusals';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Tag} from '../../components/marks/Tag.jsx';
import {Notice} from '../../components/states/Notice.jsx';
import {Text} from '../../components/Text.jsx';
import {palette, radius, space} from '../../theme.js';
import {ConcernTags, PriceAndDuration} from './ProgramFacts.jsx';

function ProgramCard({program, onPress}) {
  const {t} = useTranslation();
  return (
    <Row onPress={onPress} style={styles.card}>
      <Stack gap="sm" grow>
        {!program.active && <Tag label={t('discover.program.notOffered')} />}
        <Text variant="subtitle">{program.title}</Text>
        {program.description ? (
          <Text color="secondary" numberOfLines={2}>
            {program.description}
          </Text>
        ) : null}
        <ConcernTags concerns={program.concerns} />
        <PriceAndDuration program={program} />
      </Stack>
      {onPress && <Icon name="chevron-right" size={24} color="brand" />}
    </Row>
  );
}

export function Programs({place, onOpen}) {
  const {t} = useTranslation();
  const hasPrices = place.programs.some(({priceKrw}) => priceKrw > 0);
  return (
    <Section
      title={t('discover.place.programs')}
      hint={hasPrices && t('discover.program.priceNote')}>
      {place.requestsPaused && (
        <Notice message={bookingRefusals.paused.message} />
      )}
      {place.programs.map(program => (
        <ProgramCard
          key={program.id}
          program={program}
          onPress={onOpen && (() => onOpen(program.id))}
        />
      ))}
      {place.programs.length === 0 && (
        <Text color="secondary">{t('discover.place.noPrograms')}</Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: space.gutter,
    paddingRight: space.sm,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.control,
  },
});
