import {useImperativeHandle, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';
import type {Size} from '@/domain/receipts/imageSize';
import {isSideways} from '@/domain/receipts/receipt';
import {rotatedBox} from './rotatedBox';
import {clampZoom, MAX_ZOOM, type PdfViewProps} from './types';

const FIT_WIDTH = 0;
const FIT_HEIGHT = 1;

export function PdfView({
  uri,
  label,
  rotation,
  ref,
  onZoom,
  onPage,
  onError,
}: PdfViewProps) {
  const [scale, setScale] = useState(1);
  const [frame, setFrame] = useState<Size>();
  useImperativeHandle(ref, () => ({
    zoomTo(wanted) {
      const zoom = clampZoom(wanted);
      // A pinch leaves the prop as it was, and only a changed prop reaches the view.
      setScale(last => (last === zoom ? zoom + 0.001 : zoom));
      onZoom?.(zoom);
    },
  }));
  return (
    <View
      style={styles.fill}
      accessibilityLabel={label}
      onLayout={({nativeEvent}) => setFrame(nativeEvent.layout)}>
      {/* The library cannot turn a page, so its whole view is turned. */}
      <View
        style={
          rotation && frame ? rotatedBox(frame, frame, rotation) : styles.fill
        }>
        <Pdf
          source={{uri}}
          style={styles.fill}
          fitPolicy={isSideways(rotation) ? FIT_HEIGHT : FIT_WIDTH}
          scale={scale}
          maxScale={MAX_ZOOM}
          trustAllCerts={false}
          onScaleChanged={onZoom}
          onLoadComplete={pages => onPage?.(1, pages)}
          onPageChanged={onPage}
          onError={onError}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, backgroundColor: 'transparent'},
});
