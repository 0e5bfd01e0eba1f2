import {timesOfDay} from '@ongi/rules/admin/forms';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {Choice} from '../../components/controls/Choice.jsx';
import {FieldProblem, InputBox} from '../../components/forms/TextField.jsx';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Text} from '../../components/Text.jsx';
import {palette, space} from '../../theme.js';

const NAME_WIDTH = 84;

/** A day with each time that can be read written as "HH:mm". */
export function tidied(day) {
  const [opens, closes] = timesOfDay(day);
  return {...day, opens: opens ?? day.opens, closes: closes ?? day.closes};
}

export function DayHours({weekday, day, problem, onChange, onCopy}) {
  const {t} = useTranslation();
  const name = t(`common.weekdays.${weekday}`);
  const shortName = t(`common.weekdaysShort.${weekday}`);
  const [opens, closes] = timesOfDay(day);

  // Typing in a closed day opens it. Its times come back if it is ticked again.
  const timeInput = edge => (
    <InputBox
      aria-label={t(`admin.hours.${edge}On`, {day: name})}
      placeholder={t(day.isOpen ? `admin.hours.${edge}` : 'admin.hours.closed')}
      value={day.isOpen ? day[edge] : ''}
      invalid={Boolean(problem)}
      keyboardType="numbers-and-punctuation"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      onChangeText={text => onChange({...day, isOpen: true, [edge]: text})}
      onBlur={() => onChange(tidied(day))}
      style={[styles.time, !day.isOpen && styles.closed]}
    />
  );

  return (
    <Stack gap="none" style={styles.day}>
      <Inline>
        <View style={styles.name}>
          <Choice
            role="checkbox"
            label={shortName}
            aria-label={t('admin.hours.openOn', {day: shortName})}
            checked={day.isOpen}
            onPress={() => onChange({...day, isOpen: !day.isOpen})}
          />
        </View>
        {timeInput('opens')}
        {timeInput('closes')}
      </Inline>
      <Stack gap="none" style={styles.under}>
        <FieldProblem message={problem} />
        {day.isOpen && closes < opens && (
          <Text variant="caption" color="eyebrow">
            {t('admin.hours.overnight', {closes})}
          </Text>
        )}
        {onCopy && (
          <Button
            kind="link"
            icon="content-copy"
            label={t('admin.hours.copy')}
            onPress={onCopy}
            style={styles.copy}
          />
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: {maxWidth: 400},
  name: {minWidth: NAME_WIDTH},
  time: {flex: 1},
  closed: {borderColor: palette.border, backgroundColor: palette.divider},
  under: {marginLeft: NAME_WIDTH + space.sm},
  copy: {alignSelf: 'flex-start'},
});
