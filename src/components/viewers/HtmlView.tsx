import {WebView} from 'react-native-webview';
import type {HtmlViewProps} from './types';

export function HtmlView({html, title}: HtmlViewProps) {
  return (
    <WebView
      source={{html}}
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
