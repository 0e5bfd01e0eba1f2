import {checklistOf, gapsOf} from '@ongi/rules/admin/checklist';
import {useTranslation} from 'react-i18next';
import {MenuRow} from '../../components/layout/Row.jsx';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {FullWidth} from '../Admin/lists/FullWidth.jsx';

const tabOfItem = {
  hours: 'hours',
  photo: 'photos',
  program: 'programs',
  staff: 'staff',
};

export function PublishSheet({place, onPublish, onTab, onClose}) {
  const {t} = useTranslation();
  const state = gapsOf(place).length > 0 ? 'unready' : 'ready';
  const closeAnd = action => () => {
    onClose();
    action();
  };
  return (
    <ConfirmSheet
      kind="main"
      title={t('admin.checklist.title')}
      message={t(`admin.checklist.${state}.message`)}
      confirmLabel={t(`admin.checklist.${state}.confirm`)}
      onConfirm={closeAnd(onPublish)}
      onClose={onClose}>
      <FullWidth>
        {Object.entries(checklistOf(place)).map(([item, isDone]) =>
          isDone ? (
            <MenuRow
              key={item}
              icon="check-circle"
              color="brand"
              title={t(`admin.checklist.${item}.done`)}
            />
          ) : (
            <MenuRow
              key={item}
              icon="alert-outline"
              color="eyebrow"
              title={t(`admin.checklist.${item}.missing`)}
              detail={t(`admin.checklist.${item}.effect`)}
              onPress={closeAnd(() => onTab(tabOfItem[item]))}
            />
          ),
        )}
      </FullWidth>
    </ConfirmSheet>
  );
}
