import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PickerBox} from '../../../components/forms/PickerBox.jsx';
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
  return (
    <FieldFrame name="place" problem={fieldState.error?.message}>
      <PickerBox
        label={t('admin.fields.place')}
        title={t('admin.choosePlace')}
        placeholder={t('admin.choosePlace')}
        chosen={field.value?.name}
        invalid={fieldState.invalid}>
        {close => (
          <SearchedList
            list={placeList}
            currentId={field.value?.id}
            onOpen={place => {
              field.onChange(placeLabelOf(place));
              close();
            }}
          />
        )}
      </PickerBox>
    </FieldFrame>
  );
}
