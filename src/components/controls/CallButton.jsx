import {Linking} from 'react-native';
import {useToast} from '../overlays/Toast.jsx';
import {Button} from './Button.jsx';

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
