import {mayAccess} from '@ongi/rules/accounts/roles';
import {offerRefusal} from '@ongi/rules/bookings/slots';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {ActionBar} from '../../components/screen/Screen.jsx';
import {Text} from '../../components/Text.jsx';
import {useUser} from '../../store/session.js';

export function RequestBar({place, program}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const mayRequest = !user || mayAccess(user, 'traveler');
  const obstacle =
    offerRefusal({place, program})?.message ??
    (mayRequest ? null : t('discover.program.travelersOnly'));
  return (
    <ActionBar>
      {!obstacle && (
        <Text variant="caption" center>
          {t('discover.program.requestNote')}
        </Text>
      )}
      <Button
        label={t('discover.program.request')}
        missing={obstacle}
        onPress={() =>
          navigation.navigate('RequestForm', {
            placeId: place.id,
            programId: program.id,
          })
        }
      />
    </ActionBar>
  );
}
