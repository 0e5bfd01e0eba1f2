import {useTranslation} from 'react-i18next';
import {Intro} from '../../components/account/Intro.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Screen, ScrollBody} from '../../components/screen/Screen.jsx';
import {Text} from '../../components/Text.jsx';
import {useLanguage} from '../../strings/Language.jsx';
import {OperatorContact} from './OperatorContact.jsx';

/** `texts` holds the page in each language. Its last section leads into the contact details. */
export function LegalPage({name, icon, texts}) {
  const {t} = useTranslation();
  const {heading, summary, sections} = texts[useLanguage()];
  return (
    <Screen title={t(`account.screens.${name}`)}>
      <ScrollBody>
        <Intro icon={icon} title={heading} message={summary} />
        {sections.map(({title, paragraphs}) => (
          <Section key={title} title={title}>
            {paragraphs.map(paragraph => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
          </Section>
        ))}
        <OperatorContact />
      </ScrollBody>
    </Screen>
  );
}
