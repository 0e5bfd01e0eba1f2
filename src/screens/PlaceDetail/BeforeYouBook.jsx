import {FACTS} from '@ongi/rules/places/vocabulary';
import {useTranslation} from 'react-i18next';
import {Fact} from '../../components/layout/Row.jsx';
import {Section} from '../../components/layout/Section.jsx';

const iconOfFact = {
  admits: 'account-group-outline',
  tattoos: 'draw',
  nudity: 'hanger',
  pregnancy: 'human-pregnant',
  english: 'translate',
  foreignCards: 'credit-card-outline',
};

export function BeforeYouBook({facts}) {
  const {t} = useTranslation();
  const known = Object.keys(FACTS).filter(fact => facts[fact]);
  return known.length > 0 ? (
    <Section title={t('discover.place.facts')}>
      {known.map(fact => (
        <Fact key={fact} icon={iconOfFact[fact]}>
          {t(`catalog.facts.${fact}.${facts[fact]}`)}
        </Fact>
      ))}
    </Section>
  ) : null;
}
