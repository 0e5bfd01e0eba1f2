import {withColumn} from '@ongi/rules/sheets/views';
import {COLUMNS} from '@ongi/rules/sheets/vocabulary';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup} from '../../components/controls/Chip.jsx';
import {Icon} from '../../components/Icon.jsx';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Tag} from '../../components/marks/Tag.jsx';
import {Sheet} from '../../components/overlays/Sheet.jsx';
import {ScrollBody} from '../../components/screen/Screen.jsx';
import {Text} from '../../components/Text.jsx';
import {columnTitle, fieldLabel} from './wording.js';

function FieldSheet({kind, column, onPick, onClose}) {
  const {t} = useTranslation();
  const question = t('sheets.columns.question', {
    header: columnTitle(t, column),
  });
  return (
    <Sheet title={question} onClose={onClose}>
      {column.sample ? (
        <Text color="caption" numberOfLines={3}>
          {t('sheets.columns.sample', {sample: column.sample})}
        </Text>
      ) : null}
      <ChipGroup role="radiogroup" label={question}>
        {[null, ...COLUMNS[kind]].map(field => (
          <Chip
            key={`${field}`}
            role="radio"
            label={field ? fieldLabel(t, field) : t('sheets.columns.skip')}
            selected={field === column.field}
            onPress={() => onPick(field)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}

function ColumnRow({column, onPress}) {
  const {t} = useTranslation();
  return (
    <Row onPress={onPress}>
      <Stack gap="xs" grow>
        <Inline wrap spread gap="xs">
          <Text variant="subtitle" numberOfLines={2}>
            {columnTitle(t, column)}
          </Text>
          {column.field ? (
            <Tag tone="good" icon="check" label={fieldLabel(t, column.field)} />
          ) : (
            <Tag label={t('sheets.columns.skipped')} />
          )}
        </Inline>
        {column.sample ? (
          <Text color="caption" numberOfLines={1}>
            {column.sample}
          </Text>
        ) : null}
      </Stack>
      <Icon name="chevron-right" color="fieldBorder" />
    </Row>
  );
}

export function Columns({job}) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(null);
  const {kind, columns} = job.result;

  function pick(field) {
    job.remap(withColumn(job.mapping, open.letter, field));
    setOpen(null);
  }

  return (
    <ScrollBody>
      <Stack padded>
        <Text color="caption">{t('sheets.columns.hint')}</Text>
      </Stack>
      {columns.map(column => (
        <ColumnRow
          key={column.letter}
          column={column}
          onPress={() => setOpen(column)}
        />
      ))}
      {open && (
        <FieldSheet
          kind={kind}
          column={open}
          onPick={pick}
          onClose={() => setOpen(null)}
        />
      )}
    </ScrollBody>
  );
}
