import {useEffect, useImperativeHandle} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {ZoomableProps} from './types';
import {FITTED, keptInFrame, zoomedAt, type Placement} from './zoomGeometry';

const DOUBLE_TAP_ZOOM = 2.5;
const UNKNOWN = {width: 1, height: 1};

/** Pinch, pan and double tap run on the UI thread, so typing beside them stays smooth. */
export function ImageView({uri, label, ref, onZoom, onError}: ZoomableProps) {
  const placement = useSharedValue(FITTED);
  const image = useSharedValue(UNKNOWN);
  const frame = useSharedValue(UNKNOWN);

  useEffect(() => {
    // A failure reaches `onError` through the Image below.
    Image.getSize(
      uri,
      (width, height) => image.set({width, height}),
      () => {},
    );
  }, [uri, image]);

  const place = (wanted: Placement) => {
    'worklet';
    placement.set(keptInFrame(wanted, image.get(), frame.get()));
  };
  const zoomAt = (zoom: number, x: number, y: number) => {
    'worklet';
    const {width, height} = frame.get();
    place(zoomedAt(placement.get(), zoom, x - width / 2, y - height / 2));
  };
  const report = () => {
    'worklet';
    if (onZoom) {
      scheduleOnRN(onZoom, placement.get().zoom);
    }
  };

  useImperativeHandle(ref, () => ({
    zoomTo(zoom) {
      const next = zoomedAt(placement.get(), zoom, 0, 0);
      place(next);
      onZoom?.(next.zoom);
    },
  }));

  const pinch = usePinchGesture({
    onUpdate({scaleChange, focalX, focalY}) {
      'worklet';
      zoomAt(placement.get().zoom * scaleChange, focalX, focalY);
    },
    onDeactivate: report,
  });
  const pan = usePanGesture({
    averageTouches: true,
    enableTrackpadTwoFingerGesture: true,
    onUpdate({changeX, changeY}) {
      'worklet';
      const {zoom, x, y} = placement.get();
      place({zoom, x: x + changeX, y: y + changeY});
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate({x, y}) {
      'worklet';
      zoomAt(placement.get().zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, x, y);
      report();
    },
  });
  const gestures = useSimultaneousGestures(pinch, pan, doubleTap);

  const moved = useAnimatedStyle(() => {
    const {zoom, x, y} = placement.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale: zoom}]};
  });

  return (
    <GestureDetector gesture={gestures}>
      <View
        style={styles.frame}
        collapsable={false}
        onLayout={({nativeEvent: {layout}}) => {
          const size = {width: layout.width, height: layout.height};
          frame.set(size);
          if (size.width > 0 && size.height > 0) {
            placement.set(keptInFrame(placement.get(), image.get(), size));
          }
        }}>
        <Animated.View style={[StyleSheet.absoluteFill, moved]}>
          <Image
            source={{uri}}
            accessible
            accessibilityLabel={label}
            style={StyleSheet.absoluteFill}
            resizeMode="contain"
            // Android would otherwise keep only the pixels that fit the frame.
            resizeMethod="none"
            onError={onError}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({frame: {flex: 1, overflow: 'hidden'}});
