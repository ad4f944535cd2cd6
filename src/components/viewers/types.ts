import type {Ref} from 'react';
import type {Rotation} from '@/domain/receipts/receipt';

export const MAX_ZOOM = 6;

/** 1 is the size at which the page fits its frame. */
export const clampZoom = (zoom: number): number => {
  'worklet';
  return Math.min(MAX_ZOOM, Math.max(1, zoom));
};

export interface HtmlViewProps {
  /** A whole document. Its scripts do not run and its links lead nowhere. */
  html: string;
  title: string;
}

export interface Zoomer {
  zoomTo(zoom: number): void;
}

/** A viewer fills its parent. */
export interface ZoomableProps {
  uri: string;
  label: string;
  rotation?: Rotation;
  ref?: Ref<Zoomer>;
  onZoom?(zoom: number): void;
  onError?(): void;
}

export interface ImageViewProps extends ZoomableProps {
  /** Opens as wide as its frame and at its top, as a PDF does, rather than whole. */
  fitsWidth?: boolean;
}

export interface PdfViewProps extends ZoomableProps {
  onPage?(page: number, pages: number): void;
}
