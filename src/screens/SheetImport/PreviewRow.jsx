import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Text} from '../../components/Text.jsx';
import {ActionTag, Changes, Warnings} from './RowParts.jsx';
import {statedValues} from './wording.js';

const SUMMARY_FIELDS = {
  places: ['category', 'hours', 'address'],
  programs: ['durationMin', 'priceKrw'],
};

function RowSummary({kind, row, onOpen}) {
  const {t} = useTranslation();
  const summary = [
    t('sheets.row.line', {line: row.line}),
    row.placeName,
    ...statedValues(t, row.record, SUMMARY_FIELDS[kind]).map(
      ([, words]) => words,
    ),
  ];
  return (
    <Row onPress={() => onOpen(row)}>
      <Stack gap="xs" grow>
        <Inline top>
          <Text variant="subtitle" numberOfLines={2} grow>
            {row.label ?? t('sheets.row.unnamed')}
          </Text>
          <ActionTag action={row.action} />
        </Inline>
        <Text color="caption" numberOfLines={2}>
          {summary.filter(Boolean).join(' · ')}
        </Text>
        <Changes row={row} numberOfLines={2} />
        <Warnings row={row} numberOfLines={2} />
      </Stack>
    </Row>
  );
}

export const PreviewRow = memo(RowSummary);
