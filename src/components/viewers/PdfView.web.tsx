import type {PDFDocumentProxy} from 'pdfjs-dist';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
} from 'react';
import {PdfPage} from './PdfPage.web';
import type {PdfViewProps} from './types';
import {useScrollZoom} from './useScrollZoom.web';

// Beside the app's start, not in its way, and at hand once the connection has gone.
const engine = import('./pdfEngine.web');

const SCROLLER: CSSProperties = {
  flex: '1 1 0',
  minHeight: 0,
  padding: '8px 8px 0',
  overflow: 'scroll',
  overflowAnchor: 'none',
  touchAction: 'pan-x pan-y',
};

export function PdfView({
  uri,
  label,
  rotation,
  onPage,
  onError,
  ...zooming
}: PdfViewProps) {
  const scroller = useRef<HTMLDivElement>(null);
  const width = useScrollZoom(scroller, zooming);
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const opened = useEffectEvent((document: PDFDocumentProxy) => {
    setPdf(document);
    onPage?.(1, document.numPages);
  });
  const failed = useEffectEvent(() => onError?.());

  useEffect(() => {
    let wanted = true;
    const loading = engine.then(({openPdf}) => openPdf(uri));
    loading
      .then(task => task.promise)
      .then(
        document => wanted && opened(document),
        () => wanted && failed(),
      );
    return () => {
      wanted = false;
      setPdf(undefined);
      loading.then(
        task => task.destroy(),
        () => {},
      );
    };
  }, [uri]);

  function reportPage() {
    const {scrollTop, scrollHeight, clientHeight} = scroller.current!;
    const share = scrollTop / Math.max(1, scrollHeight - clientHeight);
    if (pdf) {
      onPage?.(1 + Math.round(share * (pdf.numPages - 1)), pdf.numPages);
    }
  }

  return (
    <div
      ref={scroller}
      role="document"
      aria-label={label}
      tabIndex={0}
      style={SCROLLER}
      onScroll={reportPage}>
      <div>
        {pdf &&
          Array.from({length: pdf.numPages}, (_, index) => (
            <PdfPage
              key={index}
              pdf={pdf}
              number={index + 1}
              rotation={rotation}
              width={width}
              onError={onError}
            />
          ))}
      </div>
    </div>
  );
}
