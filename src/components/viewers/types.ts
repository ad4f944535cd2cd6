import type {Ref} from 'react';
import type {Rotation} from '@/domain/receipts/receipt';

export const MAX_ZOOM = 6;

/** 1 is the size at which the page fits its frame. */
export const clampZoom = (zoom: number, least = 1): number => {
  'worklet';
  return Math.min(MAX_ZOOM, Math.max(least, zoom));
};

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
  /** Told the zoom at which all of the image shows. */
  onLeastZoom?(zoom: number): void;
}

export interface PdfViewProps extends ZoomableProps {
  onPage?(page: number, pages: number): void;
}
