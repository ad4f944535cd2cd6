export interface Size {
  width: number;
  height: number;
}

/** The same shape with at most about `maxPixels`. By area, so that a long till roll stays legible. */
export function scaledDown({width, height}: Size, maxPixels: number): Size {
  const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  const side = (length: number) => Math.max(1, Math.floor(length * scale));
  return {width: side(width), height: side(height)};
}
