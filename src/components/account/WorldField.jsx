import {entryOf, searchList} from '@ongi/rules/accounts/world';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {palette, radius, size, space} from '../../theme.js';
import {FieldLabel, FieldProblem, SearchField} from '../forms/TextField.jsx';
import {Icon} from '../Icon.jsx';
import {Stack} from '../Layout.jsx';
import {MenuRow} from '../Row.jsx';
import {Sheet} from '../Sheet.jsx';
import {Tappable} from '../Tappable.jsx';
import {Text} from '../Text.jsx';
import {useWorldName} from './useWorldName.js';

function SearchSheet({label, list, optional, value, onPick, onClose}) {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const matches = searchList(list, search);
  const chosen = entryOf(list, value);
  const none = optional && chosen && {code: null, name: t('account.notSet')};
  const rows = search
    ? matches
    : [...new Set([chosen, none, ...list])].filter(Boolean);

  const renderRow = ({item: {code, name, native}}) => (
    <MenuRow
      title={name}
      current={code === value}
      trailing={
        code === value ? (
          <Icon name="check" color="brand" />
        ) : (
          <Text color="caption" style={styles.native}>
            {native === name ? '' : native}
          </Text>
        )
      }
      onPress={() => onPick(code)}
    />
  );
  const content = (
    <Stack gap="none" style={styles.content}>
      <Stack padded>
        <SearchField
          label={t('account.picker.search')}
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={() =>
            search && matches[0] && onPick(matches[0].code)
          }
        />
        {rows.length === 0 && (
          <Text role="status" color="caption" center>
            {t('account.picker.noMatch')}
          </Text>
        )}
      </Stack>
      <FlatList
        key={search}
        data={rows}
        keyExtractor={({code}) => String(code)}
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
      />
    </Stack>
  );
  return <Sheet title={label} onClose={onClose} list={content} />;
}

/** A form field that picks from the countries or the languages, by search. */
export function WorldField({form, name, hint, ...props}) {
  const {label, list, optional} = props;
  const {t} = useTranslation();
  const {field, fieldState} = useController({control: form.control, name});
  const chosenName = useWorldName(list, field.value);
  const text = chosenName ?? t('account.picker.choose');
  const [isOpen, setOpen] = useState(false);

  function pick(code) {
    field.onChange(code);
    setOpen(false);
  }
  return (
    <Stack gap="xs">
      <FieldLabel label={label} optional={optional} />
      <Tappable
        aria-label={`${label}: ${text}`}
        onPress={() => setOpen(true)}
        style={styles.box}>
        <Text variant="large" color={chosenName ? 'heading' : 'caption'} grow>
          {text}
        </Text>
        <Icon name="chevron-down" color="caption" />
      </Tappable>
      <FieldProblem message={fieldState.error?.message} />
      {hint ? <Text variant="caption">{hint}</Text> : null}
      {isOpen && (
        <SearchSheet
          {...props}
          value={field.value}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.button,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: palette.fieldBorder,
  },
  // A steady height keeps the search field still as the matches thin out.
  content: {height: 560, flexShrink: 1},
  native: {maxWidth: '45%', textAlign: 'right'},
});
