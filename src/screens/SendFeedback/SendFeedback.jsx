import {MAX_FEEDBACK_LENGTH} from '@ongi/rules/feedback';
import {feedbackSchema} from '@ongi/rules/feedbackSchema';
import {useTranslation} from 'react-i18next';
import {Intro} from '../../components/account/Intro.jsx';
import {RadioField} from '../../components/account/RadioField.jsx';
import {SubmitBar} from '../../components/account/SubmitBar.jsx';
import {FormField} from '../../components/forms/FormField.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {Screen, ScrollBody} from '../../components/screen/Screen.jsx';
import {useSendFeedbackMutation} from '../../store/account.js';
import {useSettingsForm} from '../MyPage/useSettingsForm.js';

export default function SendFeedback() {
  const {t} = useTranslation();
  const [sendFeedback] = useSendFeedbackMutation();
  const {form, question} = useSettingsForm({
    schema: feedbackSchema,
    defaultValues: {category: null, text: ''},
    async save(feedback) {
      await sendFeedback(feedback).unwrap();
      return t('account.feedback.sent');
    },
  });

  return (
    <Screen title={t('account.screens.SendFeedback')}>
      <ScrollBody>
        <Intro
          icon="message-text-outline"
          title={t('account.feedback.heading')}
          message={t('account.feedback.intro')}
        />
        <Stack padded gap="gutter">
          <RadioField
            form={form}
            name="category"
            label={t('account.feedback.category')}
            labels={t('account.feedback.categories', {returnObjects: true})}
          />
          <FormField
            form={form}
            name="text"
            label={t('account.feedback.text')}
            limit={MAX_FEEDBACK_LENGTH}
            multiline
          />
        </Stack>
      </ScrollBody>
      <SubmitBar form={form} label={t('account.feedback.submit')} />
      {question}
    </Screen>
  );
}
