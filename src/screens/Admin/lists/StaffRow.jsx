import {useTranslation} from 'react-i18next';
import {Tag} from '../../../components/marks/Tag.jsx';
import {RecordRow} from './RecordRow.jsx';

export function StaffStatus({member}) {
  const {t} = useTranslation();
  return member.invited ? (
    <Tag tone="waiting" icon="email-outline" label={t('admin.staff.invited')} />
  ) : (
    <Tag tone="good" icon="check-circle" label={t('admin.staff.joined')} />
  );
}

export function StaffRow({item: member, ...props}) {
  return (
    <RecordRow
      {...props}
      photo={member.place.photo}
      title={member.displayName}
      lines={[[member.place.name], [member.email]]}
      tags={member.invited && <StaffStatus member={member} />}
    />
  );
}
