import type {HtmlViewProps} from './types';

const FRAME = {flex: 1, minHeight: 0, width: '100%', border: 0};

export function HtmlView({html, title}: HtmlViewProps) {
  // The same origin lets the page use the app's fonts; scripts stay off.
  return (
    <iframe
      sandbox="allow-same-origin"
      srcDoc={html}
      title={title}
      style={FRAME}
    />
  );
}
