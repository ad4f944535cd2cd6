import type {Size} from '@/domain/receipts/imageSize';
import {clampZoom} from './types';

/** How far the image's centre stands from the frame's, in points. */
export interface Placement {
  zoom: number;
  x: number;
  y: number;
}

export const FITTED: Placement = {zoom: 1, x: 0, y: 0};

/** The nearest placement that shows no gap beside an image large enough to fill it. */
export function keptInFrame(
  {zoom, x, y}: Placement,
  image: Size,
  frame: Size,
): Placement {
  'worklet';
  const scale =
    zoom * Math.min(frame.width / image.width, frame.height / image.height);
  const slackX = Math.max(0, (image.width * scale - frame.width) / 2);
  const slackY = Math.max(0, (image.height * scale - frame.height) / 2);
  return {
    zoom,
    x: Math.min(slackX, Math.max(-slackX, x)),
    y: Math.min(slackY, Math.max(-slackY, y)),
  };
}

/** Zooms so that what lies at (x, y) from the frame's centre stays there. */
export function zoomedAt(
  from: Placement,
  wanted: number,
  x: number,
  y: number,
): Placement {
  'worklet';
  const zoom = clampZoom(wanted);
  const growth = zoom / from.zoom;
  return {zoom, x: x - (x - from.x) * growth, y: y - (y - from.y) * growth};
}
