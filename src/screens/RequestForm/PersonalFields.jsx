import {needsConsent, togglePreference} from '@ongi/rules/bookings/draft';
import {MAX_NOTE_LENGTH} from '@ongi/rules/bookings/limits';
import {PREFERENCE_GROUPS} from '@ongi/rules/bookings/vocabulary';
import {memo} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup} from '../../components/controls/Chip.jsx';
import {Choice} from '../../components/controls/Choice.jsx';
import {FormField} from '../../components/forms/FormField.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {FoldingSection} from '../../components/layout/Section.jsx';
import {Notice} from '../../components/states/Notice.jsx';
import {Text} from '../../components/Text.jsx';

const Preferences = memo(function ChipsOfPreferences({control, place}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'preferences'});
  const labelOf = key => t(`terms.preferences.${key}`);
  const isUnsuitable =
    field.value.includes('pregnant') && place.facts.pregnancy === 'unsuitable';
  return (
    <FoldingSection
      title={t('bookings.form.preferences')}
      summary={
        field.value.map(labelOf).join(', ') ||
        t('bookings.form.preferencesSummary')
      }>
      <Text color="caption">{t('bookings.form.preferencesHint')}</Text>
      {Object.entries(PREFERENCE_GROUPS).map(([group, {choices}]) => (
        <Stack key={group} gap="none">
          <Text variant="caption">{t(`terms.preferenceGroups.${group}`)}</Text>
          <ChipGroup label={t(`terms.preferenceGroups.${group}`)}>
            {choices.map(key => (
              <Chip
                key={key}
                label={labelOf(key)}
                selected={field.value.includes(key)}
                plain
                onPress={() =>
                  field.onChange(togglePreference(field.value, key))
                }
              />
            ))}
          </ChipGroup>
          {group === 'pregnancy' && isUnsuitable && (
            <Notice
              tone="waiting"
              message={t('bookings.form.notForPregnancy')}
            />
          )}
        </Stack>
      ))}
    </FoldingSection>
  );
});

function Consent({form}) {
  const {t} = useTranslation();
  const {field} = useController({control: form.control, name: 'consent'});
  return needsConsent(useWatch({control: form.control})) ? (
    <Choice
      role="checkbox"
      boxed
      label={t('bookings.form.consent')}
      detail={t('bookings.form.consentDetail')}
      checked={field.value}
      onPress={() => field.onChange(!field.value)}
    />
  ) : null;
}

/** Preferences and the note, with the consent that either one needs. */
export function PersonalFields({form, place}) {
  const {t} = useTranslation();
  return (
    <>
      <Preferences control={form.control} place={place} />
      <Stack padded>
        <FormField
          form={form}
          name="note"
          label={t('bookings.form.note')}
          hint={t('bookings.form.noteHint')}
          limit={MAX_NOTE_LENGTH}
          optional
          multiline
        />
        <Consent form={form} />
      </Stack>
    </>
  );
}
