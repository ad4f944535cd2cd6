import {useRef, type ReactElement} from 'react';
import type {HtmlViewProps} from './HtmlViewRows';

const FRAME = {flex: 1, minHeight: 0, width: '100%', border: 0};

/** The same origin lets the page use the app's fonts, and the app do here what `rowScript` does on a device. */
export function HtmlView({
  html,
  title,
  currentTop = 0,
  onRowPress,
}: HtmlViewProps): ReactElement {
  const latestPress = useRef(onRowPress);
  latestPress.current = onRowPress;

  function attach(page: Window) {
    page.document.onclick = event => {
      const row = (event.target as Element).closest<HTMLElement>('[data-row]');
      if (row) {
        const {top} = row.getBoundingClientRect();
        latestPress.current({row: Number(row.dataset.row), top});
      }
    };
    const current = page.document.getElementById('current');
    if (current) {
      page.scrollBy(0, current.getBoundingClientRect().top - currentTop);
    }
  }

  return (
    <iframe
      sandbox="allow-same-origin"
      srcDoc={html}
      title={title}
      style={FRAME}
      onLoad={event => attach(event.currentTarget.contentWindow!)}
    />
  );
}
