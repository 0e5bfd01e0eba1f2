import {Linking} from 'react-native';
import {Button} from './Button.jsx';
import {useToast} from './Toast.jsx';

/** Dials `phone`. A device that cannot make calls shows the number instead. */
export function CallButton({phone, ...props}) {
  const toast = useToast();
  const dial = () =>
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
      toast(phone),
    );
  return (
    <Button kind="outline" icon="phone-outline" onPress={dial} {...props} />
  );
}
