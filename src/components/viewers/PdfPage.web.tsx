import type {PDFDocumentProxy, RenderTask} from 'pdfjs-dist';
import {useEffect, useRef, useState} from 'react';
import {scaledDown} from '@/domain/receipts/imageSize';
import type {Rotation} from '@/domain/receipts/receipt';

const MAX_CANVAS_PIXELS = 16_000_000;
const A4 = 210 / 297;

interface Props {
  pdf: PDFDocumentProxy;
  number: number;
  rotation: Rotation;
  /** In device pixels. */
  width: number;
  onError?(): void;
}

/** Drawn only while it is near the view, so that hundreds of pages fit in memory. */
export function PdfPage({pdf, number, rotation, width, onError}: Props) {
  const sheet = useRef<HTMLDivElement>(null);
  const [near, setNear] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(A4);
  const fail = useRef(onError);
  fail.current = onError;

  useEffect(() => {
    const observer = new IntersectionObserver(
      entries => setNear(entries.at(-1)!.isIntersecting),
      {root: sheet.current!.closest('[role=document]'), rootMargin: '100%'},
    );
    observer.observe(sheet.current!);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const holder = sheet.current!;
    if (!near || width === 0) {
      return holder.replaceChildren();
    }
    let wanted = true;
    let task: RenderTask | undefined;
    async function draw() {
      const page = await pdf.getPage(number);
      if (!wanted) {
        return;
      }
      const turn = {rotation: page.rotate + (rotation ?? 0)};
      const natural = page.getViewport({...turn, scale: 1});
      const ratio = natural.width / natural.height;
      setAspectRatio(ratio);
      const canvas = document.createElement('canvas');
      Object.assign(
        canvas,
        scaledDown({width, height: width / ratio}, MAX_CANVAS_PIXELS),
      );
      canvas.style.cssText = 'display:block;width:100%;height:100%';
      task = page.render({
        canvasContext: canvas.getContext('2d')!,
        viewport: page.getViewport({
          ...turn,
          scale: canvas.width / natural.width,
        }),
      });
      await task.promise;
      // The last drawing stays until this one is whole, so zooming never flashes.
      holder.replaceChildren(canvas);
    }
    draw().catch(() => wanted && fail.current?.());
    return () => {
      wanted = false;
      task?.cancel();
    };
  }, [pdf, number, rotation, near, width]);

  const style = {aspectRatio, background: 'white', marginBottom: 8};
  return <div ref={sheet} data-page={number} style={style} />;
}
