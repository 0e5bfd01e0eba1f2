import {MAX_SHEET_MEGABYTES, MAX_SHEET_ROWS} from '@ongi/rules/sheets/limits';
import {SHEET_KINDS} from '@ongi/rules/sheets/vocabulary';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {TextTabs} from '../../components/controls/TextTabs.jsx';
import {Band} from '../../components/layout/Band.jsx';
import {Divider, Stack} from '../../components/layout/Layout.jsx';
import {Fact} from '../../components/layout/Row.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {ScrollBody} from '../../components/screen/Screen.jsx';
import {ProblemNotice} from '../../components/states/Notice.jsx';
import {Text} from '../../components/Text.jsx';
import {space} from '../../theme.js';
import {Download} from './Download.jsx';
import {fieldLabel} from './wording.js';

const TIP_ICONS = {
  places: {
    hours: 'clock-outline',
    closed: 'calendar-remove-outline',
    ref: 'key-outline',
  },
  programs: {
    priceKrw: 'currency-krw',
    durationMin: 'clock-outline',
    ref: 'key-outline',
  },
};

export function Start({job}) {
  const {t} = useTranslation();
  const [kind, setKind] = useState(SHEET_KINDS[0]);
  return (
    <>
      <TextTabs
        tabs={SHEET_KINDS.map(key => ({key, label: t(`sheets.kinds.${key}`)}))}
        current={kind}
        onSelect={setKind}
      />
      <ScrollBody>
        <Band style={styles.band}>
          <Stack gap="xs">
            <Text variant="eyebrow">{t('sheets.eyebrow')}</Text>
            <Text variant="title" heading={2}>
              {t(`sheets.${kind}.heading`)}
            </Text>
            <Text>{t(`sheets.${kind}.intro`)}</Text>
          </Stack>
          <ProblemNotice problem={job.problem} />
          <Button
            icon="file-upload-outline"
            label={t(job.busy ? 'sheets.reading' : 'sheets.choose')}
            pending={Boolean(job.busy)}
            onPress={() => job.choose(kind)}
          />
          <Text variant="caption" center>
            {t('sheets.accepted', {
              megabytes: MAX_SHEET_MEGABYTES,
              rows: MAX_SHEET_ROWS,
            })}
          </Text>
        </Band>
        <Section
          title={t('sheets.template.title')}
          hint={t('sheets.template.hint')}>
          <Download content="template" kind={kind} />
        </Section>
        <Section
          title={t('sheets.export.title')}
          hint={t(`sheets.${kind}.export`)}>
          <Download content="export" kind={kind} />
        </Section>
        <Divider />
        <Section title={t('sheets.tips.title')}>
          {Object.entries(TIP_ICONS[kind]).map(([field, icon]) => (
            <Fact key={field} icon={icon} label={fieldLabel(t, field)}>
              {t(`sheets.tips.${field}`)}
            </Fact>
          ))}
        </Section>
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({
  band: {gap: space.gutter, padding: space.gutter, paddingTop: space.lg},
});
