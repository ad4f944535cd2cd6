import {memo, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Polygon, Text} from 'react-native-svg';
import {graphShapes} from '@/domain/reports/graphShapes';
import {OUTLINE_WIDTH, type Shape} from '@/domain/reports/drawing';
import type {Graph} from '@/domain/reports/report';
import {useTheme} from '@/theme/styles';
import {FONTS} from '@/theme/theme';

function draw(shape: Shape, key: number): ReactElement {
  if (shape.kind === 'area') {
    return (
      <Polygon
        key={key}
        points={shape.points.join(' ')}
        fill={shape.fill}
        stroke={shape.outline}
        strokeWidth={OUTLINE_WIDTH * 1.5}
        strokeLinejoin="round"
      />
    );
  }
  const {x, y} = shape;
  return (
    <Text
      key={key}
      x={x}
      y={y}
      fill={shape.fill}
      fontSize={shape.size}
      fontFamily={shape.bold ? FONTS.bold : FONTS.regular}
      textAnchor={shape.anchor}
      transform={shape.upright ? `rotate(-90 ${x} ${y})` : undefined}>
      {shape.text}
    </Text>
  );
}

interface Props {
  graph: Graph;
  label: string;
  height: number;
}

/** As wide as its parent. To a screen reader it is one picture, so give the values beside it. */
export const GraphView = memo(function Picture({graph, label, height}: Props) {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const size = graph.kind === 'pie' ? 14 : width < 500 ? 11 : 12;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{height}}
      // A tab that is out of view reports no width.
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}>
      {width > 0 && (
        <Svg width="100%" height={height}>
          {graphShapes(graph, {x: 0, y: 0, width, height}, size, colors).map(
            draw,
          )}
        </Svg>
      )}
    </View>
  );
});
