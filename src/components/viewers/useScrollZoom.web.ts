import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type RefObject,
} from 'react';
import {clampZoom, type ZoomableProps} from './types';

/** Drawing sharp again waits for the fingers to rest. */
const SETTLE_MS = 120;

const spread = ({0: a, 1: b}: TouchList) =>
  Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);

/**
 * Zooms a scrolling element by widening its child, on a pinch, Ctrl and the
 * wheel, or a call. Returns the child's settled width in device pixels.
 */
export function useScrollZoom(
  scroller: RefObject<HTMLElement | null>,
  {ref, onZoom}: Pick<ZoomableProps, 'ref' | 'onZoom'>,
): number {
  const [width, setWidth] = useState(0);
  const zoom = useRef(1);

  function zoomTo(wanted: number, at?: {clientX: number; clientY: number}) {
    const view = scroller.current!;
    const box = view.getBoundingClientRect();
    const x = at ? at.clientX - box.left : box.width / 2;
    const y = at ? at.clientY - box.top : box.height / 2;
    const next = clampZoom(wanted);
    const left = ((view.scrollLeft + x) * next) / zoom.current - x;
    const top = ((view.scrollTop + y) * next) / zoom.current - y;
    zoom.current = next;
    (view.firstElementChild as HTMLElement).style.width = `${next * 100}%`;
    view.scrollTo(left, top);
    onZoom?.(next);
  }
  const latest = useRef(zoomTo);
  latest.current = zoomTo;
  useImperativeHandle(ref, () => ({zoomTo}));

  useEffect(() => {
    const view = scroller.current!;
    const stop = new AbortController();
    const options = {signal: stop.signal, passive: false};
    let zoomPerPoint = 0;
    view.addEventListener(
      'touchstart',
      ({touches}) => {
        if (touches.length === 2) {
          zoomPerPoint = zoom.current / spread(touches);
        }
      },
      options,
    );
    view.addEventListener(
      'touchmove',
      event => {
        if (event.touches.length === 2) {
          event.preventDefault();
          const {0: a, 1: b} = event.touches;
          latest.current(zoomPerPoint * spread(event.touches), {
            clientX: (a.clientX + b.clientX) / 2,
            clientY: (a.clientY + b.clientY) / 2,
          });
        }
      },
      options,
    );
    view.addEventListener(
      'wheel',
      event => {
        if (event.ctrlKey) {
          event.preventDefault();
          latest.current(zoom.current * Math.exp(-event.deltaY / 200), event);
        }
      },
      options,
    );

    let timer: number;
    const observer = new ResizeObserver(([{contentRect}]) => {
      clearTimeout(timer);
      timer = window.setTimeout(
        () => setWidth(Math.round(contentRect.width * devicePixelRatio)),
        SETTLE_MS,
      );
    });
    observer.observe(view.firstElementChild!);
    return () => {
      stop.abort();
      observer.disconnect();
      clearTimeout(timer);
    };
  }, [scroller]);

  return width;
}
