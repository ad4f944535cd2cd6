import type {Size} from '@/domain/receipts/imageSize';
import {isSideways, type Rotation} from '@/domain/receipts/receipt';

export const turnedSize = ({width, height}: Size, rotation: Rotation): Size =>
  isSideways(rotation) ? {width: height, height: width} : {width, height};

export const rotatedBy = (rotation: Rotation) => ({
  transform: [{rotate: `${rotation ?? 0}deg`}],
});

/** The style of a box that, once rotated, has the size `shown` and lies in the middle of its parent. */
export function rotatedBox(shown: Size, parent: Size, rotation: Rotation) {
  const {width, height} = turnedSize(shown, rotation);
  return {
    position: 'absolute' as const,
    left: (parent.width - width) / 2,
    top: (parent.height - height) / 2,
    width,
    height,
    ...rotatedBy(rotation),
  };
}
