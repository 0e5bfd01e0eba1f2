import {MAX_REASON_LENGTH} from '@ongi/rules/bookings/limits';
import {REASONS} from '@ongi/rules/bookings/vocabulary';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Choice} from '../controls/Choice.jsx';
import {Stack} from '../layout/Layout.jsx';
import {FieldLabel, FieldProblem, TextField} from './TextField.jsx';

/**
 * A form's `reason`: one of `choices`, which are keys of `REASONS`, or free text.
 * `words` are `{label, other, ownWords, hint}`.
 */
export function ReasonField({form, choices, words}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({
    control: form.control,
    name: 'reason',
  });
  const [isOwn, setOwn] = useState(false);
  // Kept while a listed reason is picked, in case the writer comes back to it.
  const [ownWords, setOwnWords] = useState('');
  const problem = fieldState.error?.message;

  function pickListed(key) {
    setOwn(false);
    field.onChange(REASONS[key]);
  }
  function write(text) {
    setOwn(true);
    setOwnWords(text);
    field.onChange(text);
  }

  return (
    <Stack gap="xs">
      <FieldLabel label={words.label} />
      <Stack gap="none" role="radiogroup" aria-label={words.label}>
        {choices.map(key => (
          <Choice
            key={key}
            label={t(`terms.reasons.${key}`)}
            checked={!isOwn && field.value === REASONS[key]}
            onPress={() => pickListed(key)}
          />
        ))}
        <Choice
          label={words.other}
          checked={isOwn}
          onPress={() => write(ownWords)}
        />
      </Stack>
      {isOwn ? (
        <TextField
          ref={field.ref}
          label={words.ownWords}
          hint={words.hint}
          problem={problem}
          limit={MAX_REASON_LENGTH}
          multiline
          autoFocus
          value={ownWords}
          onChangeText={write}
        />
      ) : (
        <FieldProblem message={problem} />
      )}
    </Stack>
  );
}
