import {useTranslation} from 'react-i18next';
import {Intro} from '../../components/account/Intro.jsx';
import {FoldingSection, Section} from '../../components/layout/Section.jsx';
import {Screen, ScrollBody} from '../../components/screen/Screen.jsx';
import {Text} from '../../components/Text.jsx';
import {useUser} from '../../store/session.js';
import en from '../../strings/en/pages/support.js';
import ko from '../../strings/ko/pages/support.js';
import {useLanguage} from '../../strings/Language.jsx';
import {OperatorContact} from '../Legal/OperatorContact.jsx';

export default function Support() {
  const {t} = useTranslation();
  const words = {en, ko}[useLanguage()];
  const ofRole = useUser()?.role === 'staff' ? words.desk : words.traveler;
  return (
    <Screen title={t('account.screens.Support')}>
      <ScrollBody>
        <Intro icon="lifebuoy" title={words.heading} message={words.summary} />
        <OperatorContact />
        <Section title={words.questions} />
        {[...ofRole, ...words.everyone].map(({question, answer}) => (
          <FoldingSection key={question} title={question}>
            <Text selectable>{answer}</Text>
          </FoldingSection>
        ))}
      </ScrollBody>
    </Screen>
  );
}
