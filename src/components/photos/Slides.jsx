import {useEffect, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  useTapGesture,
} from 'react-native-gesture-handler';
import {Carousel} from 'react-native-reanimated-carousel';

const SWIPE_FROM = 10;
// Snapping by page takes a flick, and a mouse is mostly let go at rest.
const snapping = Platform.select({
  web: {snapMode: 'nearest', snapMomentum: 0.2},
  default: {snapMode: 'page'},
});

function leaveVerticalDragsToThePage(pan) {
  pan.activeOffsetX([-SWIPE_FROM, SWIPE_FROM]);
  pan.config.touchAction = 'pan-y';
}

/** The swiping half of `PhotoPager`. It follows `index` when that changes from outside. */
export function Slides({photos, index, onIndexChange, onPress, renderPhoto}) {
  const carousel = useRef(null);
  const [firstIndex] = useState(index);
  useEffect(() => {
    if (carousel.current.getCurrentIndex() !== index) {
      carousel.current.scrollTo({index, animated: false});
    }
  }, [index]);
  // A Pressable would take the end of a mouse's swipe for a click.
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: SWIPE_FROM,
    onActivate: onPress,
  });

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false} style={styles.fill}>
          <Carousel
            ref={carousel}
            data={photos}
            defaultIndex={firstIndex}
            loop={false}
            {...snapping}
            overscrollEnabled={false}
            renderWindowSize={3}
            onConfigurePanGesture={leaveVerticalDragsToThePage}
            onSnapToItem={onIndexChange}
            renderItem={slide => renderPhoto(slide.index)}
            style={styles.fill}
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: {width: '100%', height: '100%'},
});
