import {textLength} from '@ongi/rules/text';
import {useId, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';
import {useProblemText} from '../../strings/Language.jsx';
import {palette, radius, size, space, textStyles} from '../../theme.js';
import {IconButton} from '../controls/IconButton.jsx';
import {useAnnouncement} from '../hooks/useAnnouncement.js';
import {Icon} from '../Icon.jsx';
import {Inline, Stack} from '../layout/Layout.jsx';
import {MAX_TEXT_SCALE, Text} from '../Text.jsx';

/** The bordered box alone. Give it an `aria-label`. */
export function InputBox({icon, trailing, invalid, onBlur, style, ...props}) {
  const [focused, setFocused] = useState(false);
  return (
    <Inline
      gap="none"
      style={[
        styles.box,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}>
      {icon && <Icon name={icon} color="caption" style={styles.icon} />}
      <TextInput
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        {...props}
        aria-invalid={invalid}
        placeholderTextColor={palette.caption}
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
      />
      {trailing}
    </Inline>
  );
}

export function FieldLabel({label, optional}) {
  const {t} = useTranslation();
  return (
    <Text weight="medium" color="heading">
      {label}
      {optional && <Text color="caption">{` · ${t('common.optional')}`}</Text>}
    </Text>
  );
}

export function FieldProblem({message, id}) {
  const text = useProblemText(message);
  useAnnouncement(text);
  return text ? (
    <Text id={id} role="alert" aria-live="polite" color="danger">
      {text}
    </Text>
  ) : null;
}

/** `limit` shows a counter. It never cuts the text, so nothing typed is lost. */
export function TextField({
  label,
  optional,
  hint,
  problem,
  limit,
  grow,
  ...props
}) {
  const helpId = useId();
  const length = limit && textLength(props.value);
  return (
    <Stack gap="xs" grow={grow}>
      <FieldLabel label={label} optional={optional} />
      <InputBox
        aria-label={label}
        aria-describedby={problem || hint ? helpId : undefined}
        invalid={Boolean(problem)}
        {...props}
      />
      {Boolean(problem || hint || limit) && (
        <Inline top>
          <Stack grow>
            {problem ? (
              <FieldProblem id={helpId} message={problem} />
            ) : (
              <Text id={helpId} variant="caption">
                {hint}
              </Text>
            )}
          </Stack>
          {limit && (
            <Text
              variant="caption"
              color={
                length > limit ? 'danger' : 'caption'
              }>{`${length}/${limit}`}</Text>
          )}
        </Inline>
      )}
    </Stack>
  );
}

export function SearchField({label, value, onChangeText, ...props}) {
  const {t} = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="magnify"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChangeText={onChangeText}
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            size={20}
            color="caption"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...props}
    />
  );
}

// On iOS a line height pushes a single line of input off centre.
const {lineHeight, ...inputText} = textStyles.large;

const styles = StyleSheet.create({
  box: {
    minHeight: size.button,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    borderRadius: radius.control,
    backgroundColor: palette.page,
  },
  focused: {
    borderColor: palette.brand,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: palette.brand,
  },
  invalid: {borderColor: palette.danger, outlineColor: palette.danger},
  icon: {marginLeft: space.md},
  input: {
    ...inputText,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: space.md,
    color: palette.heading,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 112, lineHeight, textAlignVertical: 'top'},
});
