import {invitationForm} from '@ongi/rules/admin/forms';
import {adminRefusals} from '@ongi/rules/admin/refusals';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSchemaForm} from '../../components/forms/useSchemaForm.js';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {useToast} from '../../components/overlays/Toast.jsx';
import {ScrollBody} from '../../components/screen/Screen.jsx';
import {Text} from '../../components/Text.jsx';
import {useSaveStaffMutation} from '../../store/admin.js';
import {EditorHeader} from '../Admin/editing/EditorHeader.jsx';
import {NamedField} from '../Admin/editing/NamedField.jsx';
import {useEditorGuard} from '../Admin/editing/paneGuard.js';
import {SaveBar} from '../Admin/editing/SaveBar.jsx';
import {StaffFields} from './StaffFields.jsx';

export function InvitationForm({place, onInvited}) {
  const {t} = useTranslation();
  const toast = useToast();
  const [save] = useSaveStaffMutation();
  const [toConfirm, setToConfirm] = useState(null);
  const form = useSchemaForm({
    schema: invitationForm.schema,
    defaultValues: {...invitationForm.blank, place},
    onSubmit: invitation =>
      invite(invitation).catch(refusal => {
        if (refusal.code !== adminRefusals.isTraveler.code) {
          throw refusal;
        }
        setToConfirm(invitation);
      }),
  });
  const guard = useEditorGuard(form.formState.isDirty);

  async function invite(invitation) {
    const member = await save(invitation).unwrap();
    toast(t('admin.staff.sent', {email: invitation.email}));
    guard.allowLeaving();
    onInvited(member);
  }

  return (
    <>
      <EditorHeader
        photo={form.watch('place')?.photo}
        title={t('admin.staff.new')}
        status={<Text color="secondary">{t('admin.staff.howInvited')}</Text>}
      />
      <ScrollBody padded>
        <NamedField
          form={form}
          name="email"
          required
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <StaffFields form={form} />
      </ScrollBody>
      <SaveBar
        form={form}
        label={t('admin.staff.send')}
        onPress={form.submit}
      />
      {toConfirm && (
        <ConfirmSheet
          kind="main"
          title={t('admin.staff.traveler.title')}
          message={t('admin.staff.traveler.message', {
            email: toConfirm.email,
            place: toConfirm.place.name,
          })}
          confirmLabel={t('admin.staff.traveler.confirm')}
          onConfirm={() => invite({...toConfirm, confirm: true})}
          onClose={() => setToConfirm(null)}
        />
      )}
      {guard.question}
    </>
  );
}
