import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {HtmlView} from '@/components/viewers/HtmlView';
import {PdfView} from '@/components/viewers/PdfView';

jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const propsOf = type => screen.UNSAFE_getByType(type).props;

test('a book reports the row that was tapped, and leads nowhere by itself', () => {
  const onRowPress = jest.fn();
  render(
    <HtmlView html="<p>帳簿</p>" title="現金出納帳" onRowPress={onRowPress} />,
  );
  const {onMessage, onShouldStartLoadWithRequest: allows} = propsOf('WebView');
  onMessage({nativeEvent: {data: '{"row":3,"top":120}'}});
  expect(onRowPress).toHaveBeenCalledWith({row: 3, top: 120});
  expect(allows({url: 'about:blank'})).toBe(true);
  expect(allows({url: 'https://example.com/'})).toBe(false);
});

test('fitting a PDF reaches the native view after every pinch', () => {
  const zoomer = createRef();
  const onZoom = jest.fn();
  render(
    <PdfView uri="file:///a.pdf" label="PDF" ref={zoomer} onZoom={onZoom} />,
  );
  for (let pinches = 0; pinches < 3; pinches++) {
    const {scale, onScaleChanged} = propsOf('Pdf');
    onScaleChanged(3);
    act(() => zoomer.current.zoomTo(1));
    expect(propsOf('Pdf').scale).not.toBe(scale);
    expect(propsOf('Pdf').scale).toBeCloseTo(1);
    expect(onZoom).toHaveBeenLastCalledWith(1);
  }
});
