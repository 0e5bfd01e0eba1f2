import {useNavigation} from '@react-navigation/native';
import {useLeaveGuard} from '../../components/forms/LeaveGuard.jsx';
import {useSchemaForm} from '../../components/forms/useSchemaForm.js';
import {useToast} from '../../components/overlays/Toast.jsx';

/**
 * The form of a screen under My Page. Once `save` has worked, it goes back and
 * toasts what `save` gave. Render `question`, which guards unsaved input.
 */
export function useSettingsForm({schema, defaultValues, save}) {
  const navigation = useNavigation();
  const toast = useToast();
  const form = useSchemaForm({
    schema,
    defaultValues,
    async onSubmit(values) {
      toast(await save(values));
      allowLeaving();
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  const {question, allowLeaving} = useLeaveGuard(form.formState.isDirty);
  return {form, question};
}
