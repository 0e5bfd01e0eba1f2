import {entryOf, searchList} from '@ongi/rules/accounts/world';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {PickerBox} from '../forms/PickerBox.jsx';
import {FieldLabel, FieldProblem, SearchField} from '../forms/TextField.jsx';
import {Icon} from '../Icon.jsx';
import {Stack} from '../layout/Layout.jsx';
import {MenuRow} from '../layout/Row.jsx';
import {Text} from '../Text.jsx';
import {useWorldList, useWorldName} from './useWorldName.js';

function Entries({list: english, optional, value, onPick}) {
  const {t} = useTranslation();
  const list = useWorldList(english);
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
  return (
    <>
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
    </>
  );
}

/** A form field that picks from the countries or the languages, by search. */
export function WorldField({form, name, label, hint, list, optional}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control: form.control, name});
  const chosen = useWorldName(list, field.value);
  return (
    <Stack gap="xs">
      <FieldLabel label={label} optional={optional} />
      <PickerBox
        label={label}
        chosen={chosen}
        placeholder={t('account.picker.choose')}
        invalid={fieldState.invalid}>
        {close => (
          <Entries
            list={list}
            optional={optional}
            value={field.value}
            onPick={code => {
              field.onChange(code);
              close();
            }}
          />
        )}
      </PickerBox>
      <FieldProblem message={fieldState.error?.message} />
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  native: {maxWidth: '45%', textAlign: 'right'},
});
