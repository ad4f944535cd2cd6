import fc from 'fast-check';
import {FITTED, keptInFrame, zoomedAt} from '@/components/viewers/zoomGeometry';

test('the point under the fingers stays under them', () => {
  const place = fc.integer({min: -500, max: 500});
  const zoom = fc.integer({min: -50, max: 900}).map(percent => percent / 100);
  fc.assert(
    fc.property(zoom, zoom, place, place, (first, second, x, y) => {
      const from = zoomedAt(FITTED, first, y, x);
      const to = zoomedAt(from, second, x, y);
      expect((x - to.x) / to.zoom).toBeCloseTo((x - from.x) / from.zoom);
      expect((y - to.y) / to.zoom).toBeCloseTo((y - from.y) / from.zoom);
    }),
    {seed: 7},
  );
});

test('panning stops at the edge, and a narrow image stays centred', () => {
  const roll = {width: 100, height: 1000};
  const frame = {width: 300, height: 500};
  expect(keptInFrame({zoom: 2, x: 80, y: -900}, roll, frame)).toEqual({
    zoom: 2,
    x: 0,
    y: -250,
  });
});
