import {useImperativeHandle, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';
import {clampZoom, MAX_ZOOM, type PdfViewProps} from './types';

const FIT_WIDTH = 0;

export function PdfView({
  uri,
  label,
  ref,
  onZoom,
  onPage,
  onError,
}: PdfViewProps) {
  const [scale, setScale] = useState(1);
  useImperativeHandle(ref, () => ({
    zoomTo(wanted) {
      const zoom = clampZoom(wanted);
      // A pinch leaves the prop as it was, and only a changed prop reaches the view.
      setScale(last => (last === zoom ? zoom + 0.001 : zoom));
      onZoom?.(zoom);
    },
  }));
  return (
    <View style={styles.fill} accessibilityLabel={label}>
      <Pdf
        source={{uri}}
        style={styles.fill}
        fitPolicy={FIT_WIDTH}
        scale={scale}
        maxScale={MAX_ZOOM}
        trustAllCerts={false}
        onScaleChanged={onZoom}
        onLoadComplete={pages => onPage?.(1, pages)}
        onPageChanged={onPage}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, backgroundColor: 'transparent'},
});
