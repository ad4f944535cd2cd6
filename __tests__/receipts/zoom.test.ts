import fc from 'fast-check';
import {
  FITTED,
  fittedSize,
  keptInFrame,
  refitted,
  zoomedAt,
} from '@/components/viewers/zoomGeometry';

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
  expect(
    keptInFrame(
      {zoom: 2, x: 80, y: -900},
      {fitted: fittedSize(roll, frame), frame},
    ),
  ).toEqual({
    zoom: 2,
    x: 0,
    y: -250,
  });
});

test('in a pane a long roll opens as wide as the pane, at its top, and keeps its place when the pane shrinks', () => {
  const boundsIn = frame => ({
    fitted: fittedSize({width: 100, height: 400}, frame, true),
    frame,
  });
  const hiddenAbove = ({y}, {fitted, frame}) =>
    (fitted.height - frame.height) / 2 - y;
  const unknown = {width: 1, height: 1};
  const [tall, low] = [300, 200].map(height => boundsIn({width: 700, height}));
  expect(tall.fitted).toEqual({width: 700, height: 2800});
  const opened = refitted(FITTED, {fitted: unknown, frame: unknown}, tall);
  expect(hiddenAbove(opened, tall)).toBe(0);
  const scrolled = {...opened, y: opened.y - 500};
  expect(hiddenAbove(refitted(scrolled, tall, low), low)).toBe(500);
});
