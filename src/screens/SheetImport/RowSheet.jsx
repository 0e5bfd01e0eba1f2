import {useTranslation} from 'react-i18next';
import {Divider, Inline, Stack} from '../../components/layout/Layout.jsx';
import {Sheet} from '../../components/overlays/Sheet.jsx';
import {Text} from '../../components/Text.jsx';
import {ActionTag, Changes, Warnings} from './RowParts.jsx';
import {fieldLabel, statedValues} from './wording.js';

export function RowSheet({row, onClose}) {
  const {t} = useTranslation();
  return (
    <Sheet title={row.label ?? t('sheets.row.unnamed')} onClose={onClose}>
      <Inline>
        <ActionTag action={row.action} />
        <Text color="caption">{t('sheets.row.line', {line: row.line})}</Text>
      </Inline>
      <Changes row={row} />
      <Warnings row={row} />
      <Divider />
      {statedValues(t, row.record).map(([field, words]) => (
        <Stack key={field} gap="none">
          <Text variant="caption">{fieldLabel(t, field)}</Text>
          <Text color="heading">{words}</Text>
        </Stack>
      ))}
    </Sheet>
  );
}
