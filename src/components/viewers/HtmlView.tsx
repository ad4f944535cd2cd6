import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import {rowScript, type HtmlViewProps} from './HtmlViewRows';

export function HtmlView({
  html,
  title,
  currentTop,
  onRowPress,
}: HtmlViewProps): ReactElement {
  return (
    <WebView
      source={{html}}
      style={styles.clear}
      accessibilityLabel={title}
      // A page's policy does not bind what its host puts in.
      injectedJavaScript={rowScript(currentTop)}
      onMessage={({nativeEvent}) => onRowPress(JSON.parse(nativeEvent.data))}
      // An address outside this list would be handed to the browser, not refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({url}) => url === 'about:blank'}
      dataDetectorTypes={['none']}
      setSupportMultipleWindows={false}
    />
  );
}

// Its own white would flash in dark mode while a page loads.
const styles = StyleSheet.create({clear: {backgroundColor: 'transparent'}});
