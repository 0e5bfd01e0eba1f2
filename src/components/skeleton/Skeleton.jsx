import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {palette, radius, size} from '../../theme.js';
import {useProgress} from '../hooks/useProgress.js';
import {Inline, Stack} from '../layout/Layout.jsx';

// A quick answer should not flash grey first.
const SHOW_AFTER_MS = 100;
const SWEEP_MS = 2200;
const HIGHLIGHT_WIDTH = 96;
const SWEEP = {inputRange: [0, 1], outputRange: [-HIGHLIGHT_WIDTH, size.wide]};

function Highlight() {
  const translateX = useProgress(SWEEP_MS, {loop: true}).interpolate(SWEEP);
  return (
    <Animated.View style={[styles.highlight, {transform: [{translateX}]}]} />
  );
}

/** Holds `Bone`s laid out like the content that is on its way. */
export function Skeleton({children}) {
  const {t} = useTranslation();
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), SHOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.skeleton}>
      {shown && children}
      {shown && <Highlight />}
    </View>
  );
}

export function Bone({
  width = '100%',
  aspectRatio,
  height = aspectRatio ? undefined : 14,
}) {
  return <View style={[styles.bone, {width, height, aspectRatio}]} />;
}

function TextBones() {
  return (
    <>
      <Bone width="40%" />
      <Bone />
      <Bone width="70%" />
    </>
  );
}

export function RowsSkeleton({withPhoto}) {
  return (
    <Skeleton>
      {[1, 2, 3, 4, 5].map(row => (
        <Inline key={row} gap="md" padded>
          {withPhoto && <Bone width={80} height={80} />}
          <Stack gap="sm" grow>
            <TextBones />
          </Stack>
        </Inline>
      ))}
    </Skeleton>
  );
}

export function PageSkeleton() {
  return (
    <Skeleton>
      <Stack gap="gutter" padded>
        <Bone width="60%" height={24} />
        <Bone height={120} />
        <TextBones />
        <TextBones />
      </Stack>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {flexGrow: 1, flexShrink: 1, overflow: 'hidden'},
  bone: {borderRadius: radius.control, backgroundColor: palette.skeleton},
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: HIGHLIGHT_WIDTH,
    opacity: 0.35,
    backgroundColor: palette.page,
  },
});
