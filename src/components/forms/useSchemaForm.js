import {standardSchemaResolver} from '@hookform/resolvers/standard-schema';
import {useForm} from 'react-hook-form';

/**
 * A react-hook-form checked by one of the rules' schemas. `submit` runs
 * `onSubmit(values)`; a refusal goes beside the fields it names, or else into
 * `problem`, and what was typed stays.
 */
export function useSchemaForm({schema, defaultValues, onSubmit}) {
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });

  function showRefusal(refusal) {
    const fields = Object.entries(refusal.fields ?? {});
    const own = fields.filter(
      ([path]) => path.split('.')[0] in form.getValues(),
    );
    own.forEach(([path, message], index) =>
      form.setError(path, {message}, {shouldFocus: index === 0}),
    );
    if (own.length === 0) {
      form.setError('root.refusal', {message: refusal.message, refusal});
    }
  }

  const submit = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (refusal) {
      showRefusal(refusal);
    }
  });

  const {errors, isSubmitting} = form.formState;
  return {
    ...form,
    submit,
    pending: isSubmitting,
    problem: errors.root?.refusal?.refusal,
  };
}
