import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/overlays/ConfirmSheet.jsx';
import {Text} from '../../../components/Text.jsx';
import {BookingRow} from '../lists/BookingRow.jsx';
import {FullWidth} from '../lists/FullWidth.jsx';

function kindOf({published, active}) {
  if (published === false) {
    return 'unpublish';
  }
  return active === false ? 'deactivate' : 'hours';
}

export function AffectedSheet({bookings: {total, items}, changes, onAnswer}) {
  const {t} = useTranslation();
  const kind = kindOf(changes);
  return (
    <ConfirmSheet
      kind="main"
      title={t('admin.affected.title', {count: total})}
      message={`${t(`admin.affected.${kind}.message`)} ${t('admin.affected.kept')}`}
      confirmLabel={t(`admin.affected.${kind}.confirm`)}
      dismissLabel={t('common.leave.dismiss')}
      onConfirm={() => onAnswer(true)}
      onClose={() => onAnswer(false)}>
      <FullWidth>
        {items.map(booking => (
          <BookingRow key={booking.id} item={booking} allTimes />
        ))}
      </FullWidth>
      {total > items.length && (
        <Text color="caption">
          {t('admin.affected.more', {count: total - items.length})}
        </Text>
      )}
    </ConfirmSheet>
  );
}
