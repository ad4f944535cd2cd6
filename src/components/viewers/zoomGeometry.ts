import type {Size} from '@/domain/receipts/imageSize';
import {clampZoom} from './types';

/** How far the image's centre stands from the frame's, in points. */
export interface Placement {
  zoom: number;
  x: number;
  y: number;
}

export interface Bounds {
  /** The image on screen at a zoom of 1. */
  fitted: Size;
  frame: Size;
}

export const FITTED: Placement = {zoom: 1, x: 0, y: 0};

export function fittedSize(image: Size, frame: Size, fitsWidth = false): Size {
  const toWidth = frame.width / image.width;
  const scale = fitsWidth
    ? toWidth
    : Math.min(toWidth, frame.height / image.height);
  return {width: image.width * scale, height: image.height * scale};
}

/** The zoom at which all of the image shows. */
export function leastZoom({fitted, frame}: Bounds): number {
  'worklet';
  return Math.min(1, frame.height / fitted.height);
}

/** The nearest placement that shows no gap beside an image large enough to fill it. */
export function keptInFrame(
  {zoom, x, y}: Placement,
  {fitted, frame}: Bounds,
): Placement {
  'worklet';
  const slackX = Math.max(0, (fitted.width * zoom - frame.width) / 2);
  const slackY = Math.max(0, (fitted.height * zoom - frame.height) / 2);
  return {
    zoom,
    x: Math.min(slackX, Math.max(-slackX, x)),
    y: Math.min(slackY, Math.max(-slackY, y)),
  };
}

/** For a new frame or image: what was at the frame's top edge stays there, so a long roll opens at its top. */
export function refitted(
  from: Placement,
  old: Bounds,
  next: Bounds,
): Placement {
  const slackOf = ({fitted, frame}: Bounds) =>
    (fitted.height * from.zoom - frame.height) / 2;
  const hiddenAbove = Math.max(0, slackOf(old) - from.y);
  const growth = next.fitted.height / old.fitted.height;
  return keptInFrame({...from, y: slackOf(next) - hiddenAbove * growth}, next);
}

/** Zooms so that what lies at (x, y) from the frame's centre stays there. */
export function zoomedAt(
  from: Placement,
  wanted: number,
  x: number,
  y: number,
  least = 1,
): Placement {
  'worklet';
  const zoom = clampZoom(wanted, least);
  const growth = zoom / from.zoom;
  return {zoom, x: x - (x - from.x) * growth, y: y - (y - from.y) * growth};
}
