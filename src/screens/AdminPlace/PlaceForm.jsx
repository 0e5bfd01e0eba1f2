import {placeForm} from '@ongi/rules/admin/forms';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {TextTabs} from '../../components/controls/TextTabs.jsx';
import {useAttempt} from '../../components/hooks/useAttempt.js';
import {useToast} from '../../components/overlays/Toast.jsx';
import {ScrollBody} from '../../components/screen/Screen.jsx';
import {
  usePreviewPlaceMutation,
  useSaveAdminPlaceMutation,
} from '../../store/admin.js';
import {EditorHeader} from '../Admin/editing/EditorHeader.jsx';
import {useEditorGuard} from '../Admin/editing/paneGuard.js';
import {SaveBar} from '../Admin/editing/SaveBar.jsx';
import {useRecordForm} from '../Admin/editing/useRecordForm.jsx';
import {PlaceStatus} from '../Admin/lists/PlaceRow.jsx';
import {PreviewSheet} from './PreviewSheet.jsx';
import {PublishSheet} from './PublishSheet.jsx';
import {firstTabWithProblem, tabs} from './tabs.js';
import {usePlacePhotos} from './usePlacePhotos.js';

export function PlaceForm({place, tab, onTab, onCreated}) {
  const {t} = useTranslation();
  const toast = useToast();
  const [save] = useSaveAdminPlaceMutation();
  const [fetchPreview] = usePreviewPlaceMutation();
  const [previewed, setPreviewed] = useState(null);
  const [toPublish, setToPublish] = useState(null);
  const {form, base, isDirty, submitWith, question} = useRecordForm({
    resource: 'places',
    record: place,
    shape: placeForm,
    save,
    onSaved(saved, changes) {
      const news = saved.published ? 'nowPublished' : 'nowUnpublished';
      toast(t('published' in changes ? `admin.places.${news}` : 'admin.saved'));
      if (!place.id) {
        onCreated(saved);
      }
    },
  });
  const uploads = usePlacePhotos(form);
  const photosPending =
    (uploads.busy && t('admin.places.uploading')) ||
    (uploads.failed && t('admin.places.uploadFailed'));
  const guard = useEditorGuard(isDirty || Boolean(photosPending));

  async function showingProblems(work) {
    await work;
    onTab(current => firstTabWithProblem(form) ?? current);
  }
  const withValues = action => showingProblems(form.handleSubmit(action)());
  const saveWith = fields => showingProblems(submitWith(fields));

  const preview = useAttempt(() =>
    withValues(async values =>
      setPreviewed(
        base.id
          ? await fetchPreview({id: base.id, ...values}).unwrap()
          : values,
      ),
    ),
  );
  const togglePublished = () =>
    base.published
      ? saveWith({published: false})
      : withValues(values => setToPublish({...place, ...values}));

  const {Body} = tabs[tab];
  return (
    <>
      <EditorHeader
        photo={uploads.urls[0]}
        title={base.name ?? t('admin.places.new')}
        status={<PlaceStatus place={base} />}
        action={
          base.id && (
            <Button
              kind="outline"
              label={t(
                `admin.places.${base.published ? 'unpublish' : 'publish'}`,
              )}
              onPress={() => form.pending || togglePublished()}
            />
          )
        }
      />
      <TextTabs
        tabs={Object.keys(tabs).map(key => ({
          key,
          label: t(`admin.places.tabs.${key}`),
        }))}
        current={tab}
        onSelect={onTab}
      />
      <ScrollBody key={tab} padded>
        <Body form={form} place={place} uploads={uploads} />
      </ScrollBody>
      <SaveBar
        form={form}
        problem={preview.problem}
        label={t(base.id ? 'common.save' : 'admin.places.saveDraft')}
        missing={photosPending || (base.id && !isDirty && t('admin.noChanges'))}
        onPress={saveWith}>
        <Button
          kind="outline"
          icon="eye-outline"
          label={t('admin.places.preview')}
          pending={preview.pending}
          onPress={preview.attempt}
        />
      </SaveBar>
      {previewed && (
        <PreviewSheet place={previewed} onClose={() => setPreviewed(null)} />
      )}
      {toPublish && (
        <PublishSheet
          place={toPublish}
          onPublish={() => saveWith({published: true})}
          onTab={onTab}
          onClose={() => setToPublish(null)}
        />
      )}
      {question}
      {guard.question}
    </>
  );
}
