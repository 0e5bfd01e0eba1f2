import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

export const copy = async text => Clipboard.setString(text);

export async function share({title, url}) {
  const {success} = await Share.open({
    title,
    subject: title,
    url,
    failOnCancel: false,
  });
  return success ? 'shared' : 'canceled';
}
