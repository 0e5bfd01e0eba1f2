import {staffForm} from '@ongi/rules/admin/forms';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {useAttempt} from '../../components/hooks/useAttempt.js';
import {Fact} from '../../components/layout/Row.jsx';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {useToast} from '../../components/overlays/Toast.jsx';
import {ScrollBody} from '../../components/screen/Screen.jsx';
import {Notice, ProblemNotice} from '../../components/states/Notice.jsx';
import {
  useRemoveStaffMutation,
  useSaveStaffMutation,
} from '../../store/admin.js';
import {EditorHeader} from '../Admin/editing/EditorHeader.jsx';
import {useEditorGuard} from '../Admin/editing/paneGuard.js';
import {SaveBar} from '../Admin/editing/SaveBar.jsx';
import {useRecordForm} from '../Admin/editing/useRecordForm.jsx';
import {StaffStatus} from '../Admin/lists/StaffRow.jsx';
import {StaffFields} from './StaffFields.jsx';

function OpenInvitation({member: {email, displayName, placeId}}) {
  const {t} = useTranslation();
  const toast = useToast();
  const [invite] = useSaveStaffMutation();
  const {attempt, pending, problem} = useAttempt(async () => {
    await invite({email, displayName, placeId}).unwrap();
    toast(t('admin.staff.sent', {email}));
  });
  return (
    <>
      <Notice message={t('admin.staff.notJoined')}>
        <Button
          kind="link"
          label={t('admin.staff.resend')}
          pending={pending}
          onPress={attempt}
        />
      </Notice>
      <ProblemNotice problem={problem} />
    </>
  );
}

export function StaffForm({member, onRemoved}) {
  const {t} = useTranslation();
  const toast = useToast();
  const [save] = useSaveStaffMutation();
  const [removeStaff] = useRemoveStaffMutation();
  const [isRemoving, setRemoving] = useState(false);
  const {form, base, isDirty, submitWith} = useRecordForm({
    record: member,
    shape: staffForm,
    save,
    onSaved: () => toast(t('admin.saved')),
  });
  const guard = useEditorGuard(isDirty);
  const names = {name: base.displayName, place: base.place.name};
  const isMoving = form.watch('place').id !== base.placeId;

  async function remove() {
    await removeStaff(member.id).unwrap();
    toast(t('admin.staff.remove.done', names));
    guard.allowLeaving();
    onRemoved();
  }

  return (
    <>
      <EditorHeader
        photo={base.place.photo}
        title={base.displayName}
        status={<StaffStatus member={member} />}
        action={
          <Button
            kind="danger"
            label={t('admin.staff.remove.open')}
            onPress={() => setRemoving(true)}
          />
        }
      />
      <ScrollBody padded>
        {member.email ? <Fact icon="email-outline">{member.email}</Fact> : null}
        {member.invited && <OpenInvitation member={base} />}
        <StaffFields form={form} />
        {isMoving && (
          <Notice tone="waiting" message={t('admin.staff.moving', names)} />
        )}
      </ScrollBody>
      <SaveBar
        form={form}
        label={t(isMoving ? 'admin.staff.move' : 'common.save')}
        missing={!isDirty && t('admin.noChanges')}
        onPress={submitWith}
      />
      {isRemoving && (
        <ConfirmSheet
          title={t('admin.staff.remove.title', names)}
          message={t('admin.staff.remove.message', names)}
          confirmLabel={t('admin.staff.remove.confirm')}
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
      {guard.question}
    </>
  );
}
