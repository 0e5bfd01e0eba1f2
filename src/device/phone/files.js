import {errorCodes, pick} from '@react-native-documents/picker';
import Share from 'react-native-share';

export const files = {
  async pickSheet() {
    try {
      // Apps label CSV files in many ways, so the server judges the content.
      const [{uri, name, size, type}] = await pick();
      // Android refuses to send a file that has no type.
      const file = {uri, name, type: type ?? 'application/octet-stream'};
      return {name, size, file};
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
  async save({name, type, base64}) {
    await Share.open({
      // Only the plural options keep the name as it is on both platforms.
      urls: [`data:${type};base64,${base64}`],
      filenames: [name],
      type,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
