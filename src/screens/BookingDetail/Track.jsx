import {trackOf} from '@ongi/rules/bookings/stages';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon.jsx';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Text} from '../../components/Text.jsx';
import {palette, radius, TIGHT_TEXT_SCALE} from '../../theme.js';

const icons = {
  request: 'send',
  confirmed: 'calendar-check',
  completed: 'spa',
  canceled: 'close',
};

function colorOf(step) {
  if (!step) {
    return palette.clear;
  }
  if (step.state === 'ahead') {
    return palette.border;
  }
  return step.status === 'canceled' ? palette.danger : palette.brand;
}

/** Half of the bar that leads to the step `into`. */
function Bar({into}) {
  return <View style={[styles.bar, {backgroundColor: colorOf(into)}]} />;
}

function Step({step, isFirst, next}) {
  const {t} = useTranslation();
  const status = t(`common.status.${step.status}`);
  const isAhead = step.state === 'ahead';
  const disc = {
    borderColor: colorOf(step),
    backgroundColor: isAhead ? palette.page : colorOf(step),
  };
  return (
    <Stack
      gap="xs"
      grow
      accessible
      role="listitem"
      aria-label={t(`bookings.detail.step.${step.state}`, {status})}>
      <Inline gap="none">
        <Bar into={isFirst ? null : step} />
        <View style={[styles.disc, disc]}>
          <Icon
            name={step.state === 'done' ? 'check' : icons[step.status]}
            color={isAhead ? 'fieldBorder' : 'page'}
          />
        </View>
        <Bar into={next} />
      </Inline>
      <Text
        aria-hidden
        variant="caption"
        weight={step.state === 'current' ? 'bold' : 'medium'}
        color={isAhead ? 'caption' : 'heading'}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        center>
        {status}
      </Text>
    </Stack>
  );
}

export function Track({booking}) {
  const {t} = useTranslation();
  const steps = trackOf(booking);
  return (
    <Inline gap="none" top role="list" aria-label={t('bookings.detail.track')}>
      {steps.map((step, index) => (
        <Step
          key={step.status}
          step={step}
          isFirst={index === 0}
          next={steps[index + 1]}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: {flex: 1, height: 3},
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
  },
});
