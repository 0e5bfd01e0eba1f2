import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/screen/Screen.jsx';

/** Stands for the id of a record that is yet to be saved. */
export const NEW = 'new';

/**
 * An editor as a screen of its own. Every editor takes `{id, onCreated, onRemoved}`,
 * and for a new program or staff member the `placeId` that it is being added from.
 */
export function EditorScreen({section, Editor}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, placeId} = useRoute().params;
  return (
    <Screen title={t(`admin.${section}.${id === NEW ? 'add' : 'edit'}`)}>
      <Editor
        id={id}
        placeId={placeId}
        onCreated={created =>
          placeId ? navigation.goBack() : navigation.setParams({id: created.id})
        }
        onRemoved={navigation.goBack}
      />
    </Screen>
  );
}
