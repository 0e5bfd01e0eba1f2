import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon.jsx';
import {Sheet} from '../../../components/Sheet.jsx';
import {Tappable} from '../../../components/Tappable.jsx';
import {Text} from '../../../components/Text.jsx';
import {palette, radius, size, space} from '../../../theme.js';
import {placeList} from '../lists/lists.js';
import {SearchedList} from '../lists/SearchedList.jsx';
import {FieldFrame} from './ChipsField.jsx';
import {placeLabelOf} from './StartingPlace.jsx';

/** Picks a form's `place` from a searchable list. */
export function PlaceField({form}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({
    control: form.control,
    name: 'place',
  });
  const [isPicking, setPicking] = useState(false);
  const shownName = field.value?.name ?? t('admin.choosePlace');
  return (
    <FieldFrame name="place" problem={fieldState.error?.message}>
      <Tappable
        aria-label={`${t('admin.fields.place')}: ${shownName}`}
        onPress={() => setPicking(true)}
        style={[styles.box, fieldState.invalid && styles.invalid]}>
        <Text variant="large" color={field.value ? 'heading' : 'caption'} grow>
          {shownName}
        </Text>
        <Icon name="chevron-down" />
      </Tappable>
      {isPicking && (
        <Sheet
          title={t('admin.choosePlace')}
          onClose={() => setPicking(false)}
          list={
            <View style={styles.places}>
              <SearchedList
                list={placeList}
                currentId={field.value?.id}
                onOpen={place => {
                  field.onChange(placeLabelOf(place));
                  setPicking(false);
                }}
              />
            </View>
          }
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    borderRadius: radius.control,
  },
  invalid: {borderColor: palette.danger},
  places: {height: 560, flexShrink: 1},
});
