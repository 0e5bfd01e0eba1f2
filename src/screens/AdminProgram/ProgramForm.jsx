import {programForm} from '@ongi/rules/admin/forms';
import {CONCERNS} from '@ongi/rules/places/vocabulary';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {Fact} from '../../components/layout/Row.jsx';
import {useToast} from '../../components/overlays/Toast.jsx';
import {ScrollBody} from '../../components/screen/Screen.jsx';
import {useSaveAdminProgramMutation} from '../../store/admin.js';
import {ChipsField} from '../Admin/editing/ChipsField.jsx';
import {EditorHeader} from '../Admin/editing/EditorHeader.jsx';
import {NamedField} from '../Admin/editing/NamedField.jsx';
import {useEditorGuard} from '../Admin/editing/paneGuard.js';
import {PlaceField} from '../Admin/editing/PlaceField.jsx';
import {SaveBar} from '../Admin/editing/SaveBar.jsx';
import {useRecordForm} from '../Admin/editing/useRecordForm.jsx';
import {ProgramStatus} from '../Admin/lists/ProgramRow.jsx';

export function ProgramForm({program, onCreated}) {
  const {t} = useTranslation();
  const toast = useToast();
  const [save] = useSaveAdminProgramMutation();
  const {form, base, isDirty, submitWith, question} = useRecordForm({
    resource: 'programs',
    record: program,
    shape: programForm,
    save,
    onSaved(saved) {
      toast(t('admin.saved'));
      if (!program.id) {
        guard.allowLeaving();
        onCreated(saved);
      }
    },
  });
  const guard = useEditorGuard(isDirty);

  return (
    <>
      <EditorHeader
        photo={form.watch('place')?.photo}
        title={base.title ?? t('admin.programs.new')}
        status={base.id && <ProgramStatus program={base} />}
        action={
          base.id && (
            <Button
              kind="outline"
              label={t(
                `admin.programs.${base.active ? 'deactivate' : 'activate'}`,
              )}
              onPress={() => form.pending || submitWith({active: !base.active})}
            />
          )
        }
      />
      <ScrollBody padded>
        {base.id ? (
          <Fact icon="storefront-outline">{base.place.name}</Fact>
        ) : (
          <PlaceField form={form} />
        )}
        <NamedField form={form} name="title" required autoCapitalize="words" />
        <NamedField form={form} name="titleKo" />
        <NamedField form={form} name="durationMin" inputMode="numeric" />
        <NamedField form={form} name="priceKrw" inputMode="numeric" />
        <ChipsField
          form={form}
          name="concerns"
          optional
          choices={CONCERNS}
          labelOf={concern => t(`catalog.concerns.${concern}`)}
        />
        <NamedField form={form} name="description" multiline />
        <NamedField form={form} name="includes" multiline />
        <NamedField
          form={form}
          name="ref"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </ScrollBody>
      <SaveBar
        form={form}
        label={t('common.save')}
        missing={base.id && !isDirty && t('admin.noChanges')}
        onPress={submitWith}
      />
      {question}
      {guard.question}
    </>
  );
}
