import {useEffect, useImperativeHandle, useMemo, useState} from 'react';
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
import type {Size} from '@/domain/receipts/imageSize';
import {rotatedBox, turnedSize} from './rotatedBox';
import type {ImageViewProps} from './types';
import {
  FITTED,
  fittedSize,
  keptInFrame,
  leastZoom,
  refitted,
  zoomedAt,
  type Placement,
} from './zoomGeometry';

const DOUBLE_TAP_ZOOM = 2.5;
const UNKNOWN = {width: 1, height: 1};

/** Pinch, pan and double tap run on the UI thread, so typing beside them stays smooth. */
export function ImageView({
  uri,
  label,
  rotation,
  fitsWidth,
  onLeastZoom,
  ref,
  onZoom,
  onError,
}: ImageViewProps) {
  const [pixels, setPixels] = useState<Size>();
  const [frame, setFrame] = useState(UNKNOWN);
  const fitted = useMemo(
    () =>
      pixels
        ? fittedSize(turnedSize(pixels, rotation), frame, fitsWidth)
        : frame,
    [pixels, rotation, frame, fitsWidth],
  );
  const placement = useSharedValue(FITTED);
  const bounds = useSharedValue({fitted, frame});

  useEffect(() => {
    // A failure reaches `onError` through the Image below.
    Image.getSize(
      uri,
      (width, height) => setPixels({width, height}),
      () => {},
    );
  }, [uri]);

  useEffect(() => {
    const next = {fitted, frame};
    placement.set(refitted(placement.get(), bounds.get(), next));
    bounds.set(next);
    onLeastZoom?.(leastZoom(next));
  }, [fitted, frame, placement, bounds, onLeastZoom]);

  const place = (wanted: Placement) => {
    'worklet';
    placement.set(keptInFrame(wanted, bounds.get()));
  };
  const zoomedBy = (zoom: number, x: number, y: number) => {
    'worklet';
    return zoomedAt(placement.get(), zoom, x, y, leastZoom(bounds.get()));
  };
  const zoomAt = (zoom: number, x: number, y: number) => {
    'worklet';
    const {width, height} = bounds.get().frame;
    place(zoomedBy(zoom, x - width / 2, y - height / 2));
  };
  const report = () => {
    'worklet';
    if (onZoom) {
      scheduleOnRN(onZoom, placement.get().zoom);
    }
  };

  useImperativeHandle(ref, () => ({
    zoomTo(zoom) {
      const next = zoomedBy(zoom, 0, 0);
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
      zoomAt(placement.get().zoom === 1 ? DOUBLE_TAP_ZOOM : 1, x, y);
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
          if (layout.width > 0 && layout.height > 0) {
            setFrame({width: layout.width, height: layout.height});
          }
        }}>
        <Animated.View style={[StyleSheet.absoluteFill, moved]}>
          <Image
            source={{uri}}
            accessible
            accessibilityLabel={label}
            style={rotatedBox(fitted, frame, rotation)}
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
