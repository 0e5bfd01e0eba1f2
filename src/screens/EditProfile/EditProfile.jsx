import {DESK_LANGUAGES} from '@ongi/rules/accounts/languages';
import {formatPhone} from '@ongi/rules/accounts/phone';
import {profileSchema} from '@ongi/rules/accounts/profileSchemas';
import {languageOf} from '@ongi/rules/accounts/roles';
import {COUNTRIES, LANGUAGES} from '@ongi/rules/accounts/world';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {NameField} from '../../components/account/fields.jsx';
import {RadioField} from '../../components/account/RadioField.jsx';
import {SubmitBar} from '../../components/account/SubmitBar.jsx';
import {WorldField} from '../../components/account/WorldField.jsx';
import {FormField} from '../../components/forms/FormField.jsx';
import {Screen, ScrollBody} from '../../components/screen/Screen.jsx';
import {useUpdateProfileMutation} from '../../store/account.js';
import {useUser} from '../../store/session.js';
import {useSettingsForm} from '../MyPage/useSettingsForm.js';

export default function EditProfile() {
  const {t} = useTranslation();
  const [user] = useState(useUser());
  const [updateProfile] = useUpdateProfileMutation();
  const isTraveler = user.role === 'traveler';
  const {form, question} = useSettingsForm({
    schema: profileSchema,
    defaultValues: {
      displayName: user.displayName,
      country: user.country,
      preferredLanguage: isTraveler ? user.preferredLanguage : languageOf(user),
      phone: user.phone ? formatPhone(user.phone) : '',
    },
    async save(changes) {
      const saved = await updateProfile(changes).unwrap();
      return t('account.profileSaved', {lng: languageOf(saved)});
    },
  });
  const travelersHint = key =>
    isTraveler ? t(`account.fields.${key}`) : undefined;
  const language = {
    form,
    name: 'preferredLanguage',
    label: t('account.fields.preferredLanguage'),
  };

  return (
    <Screen title={t('account.screens.EditProfile')}>
      <ScrollBody padded>
        <NameField form={form} hint={travelersHint('nameHint')} />
        <WorldField
          form={form}
          name="country"
          label={t('account.fields.country')}
          list={COUNTRIES}
          optional
        />
        {isTraveler ? (
          <WorldField
            {...language}
            list={LANGUAGES}
            hint={t('account.fields.languageHint')}
          />
        ) : (
          <RadioField {...language} labels={DESK_LANGUAGES} />
        )}
        <FormField
          form={form}
          name="phone"
          label={t('account.fields.phone')}
          hint={travelersHint('phoneHint')}
          optional
          inputMode="tel"
          autoComplete="tel"
        />
      </ScrollBody>
      <SubmitBar form={form} label={t('common.save')} />
      {question}
    </Screen>
  );
}
