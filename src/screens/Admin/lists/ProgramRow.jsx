import {formatDuration, formatPrice} from '@ongi/rules/format';
import {useTranslation} from 'react-i18next';
import {Tag} from '../../../components/marks/Tag.jsx';
import {RecordRow} from './RecordRow.jsx';

export function ProgramStatus({program}) {
  const {t} = useTranslation();
  return program.active ? (
    <Tag tone="good" icon="check-circle" label={t('admin.fields.active')} />
  ) : (
    <Tag icon="eye-off-outline" label={t('admin.programs.inactive')} />
  );
}

export function ProgramRow({item: program, ...props}) {
  return (
    <RecordRow
      {...props}
      photo={program.place.photo}
      title={program.title}
      lines={[
        [program.place.name],
        [formatDuration(program.durationMin), formatPrice(program.priceKrw)],
      ]}
      tags={!program.active && <ProgramStatus program={program} />}
    />
  );
}
