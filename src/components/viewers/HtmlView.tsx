import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import type {HtmlViewProps} from './types';

export function HtmlView({html, title}: HtmlViewProps) {
  return (
    <WebView
      source={{html}}
      style={styles.clear}
      accessibilityLabel={title}
      javaScriptEnabled={false}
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
