import {needsConsent} from '@ongi/rules/bookings/draft';
import {formatOptions} from '@ongi/rules/bookings/formatOptions';
import {formatDate} from '@ongi/rules/format';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {ActionBar} from '../../components/screen/Screen.jsx';
import {Notice} from '../../components/states/Notice.jsx';
import {Text} from '../../components/Text.jsx';
import {RequestProblem} from './RequestProblem.jsx';

function Summary({values: {options, partySize}}) {
  const {t} = useTranslation();
  const picked = options.filter(({slots}) => slots.length > 0);
  return picked.length > 0 ? (
    <Stack gap="none">
      <Text variant="caption">
        {`${t('terms.guests', {count: partySize})} · ${t('common.koreaTime')}`}
      </Text>
      <Text weight="medium" color="heading">
        {formatOptions(picked)}
      </Text>
    </Stack>
  ) : null;
}

function useMissingStep(values) {
  const {t} = useTranslation();
  const bare = values.options.find(({slots}) => slots.length === 0);
  if (values.options.length === 0) {
    return t('bookings.form.pickDate');
  }
  if (bare) {
    return t('bookings.form.pickTime', {date: formatDate(bare.date)});
  }
  return needsConsent(values) && !values.consent
    ? t('bookings.form.giveConsent')
    : null;
}

/** Hints and problems show here, as this bar is in view wherever the form is scrolled. */
export function SendBar({form, hint, refusal}) {
  const {t} = useTranslation();
  const values = useWatch({control: form.control});
  const missing = useMissingStep(values);
  const refusedTimes = form.formState.errors.options?.message;
  return (
    <ActionBar>
      {hint ? <Notice tone="waiting" message={hint} /> : null}
      {refusedTimes ? (
        <Notice tone="bad" message={refusedTimes}>
          <Text>{t('bookings.form.timesDropped')}</Text>
        </Notice>
      ) : null}
      <RequestProblem problem={form.problem ?? refusal} />
      {!hint && <Summary values={values} />}
      <Button
        label={t('bookings.form.send')}
        missing={missing}
        pending={form.pending}
        onPress={form.submit}
      />
    </ActionBar>
  );
}
