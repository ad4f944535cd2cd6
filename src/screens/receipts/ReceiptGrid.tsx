import {useMemo, useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Fill} from '@/components/layout';
import {Heading} from '@/components/Text';
import type {Filed} from '@/domain/receipts/gallery';
import type {Receipt} from '@/domain/receipts/receipt';
import {ReceiptTile} from './ReceiptTile';

const GAP = 10;
const MIN_TILE = 160;
const HEADING_HEIGHT = 40;
const ROW_HEIGHT = 200;

export interface Section {
  title?: string;
  items: readonly Filed[];
}

/** A heading, or the section's items from `start`. Knowing every offset lets the list jump anywhere. */
interface Line {
  key: string;
  section: Section;
  start: number | null;
  offset: number;
  length: number;
}

function linesOf(sections: readonly Section[], columns: number): Line[] {
  const lines: Line[] = [];
  let offset = 0;
  const add = (section: Section, key: string, start: number | null) => {
    const length = start === null ? HEADING_HEIGHT : ROW_HEIGHT;
    lines.push({key, section, start, offset, length});
    offset += length;
  };
  sections.forEach((section, index) => {
    if (section.title) {
      add(section, `${index}`, null);
    }
    for (let start = 0; start < section.items.length; start += columns) {
      add(section, `${index}/${start}`, start);
    }
  });
  return lines;
}

interface Props {
  sections: readonly Section[];
  footer?: ReactElement | null;
  /** Keep it stable, or every tile redraws. */
  onPress(receipt: Receipt): void;
}

export function ReceiptGrid({sections, footer, onPress}: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const columns = Math.max(2, Math.floor((width + GAP) / (MIN_TILE + GAP)));
  const tileWidth = (width - GAP * (columns - 1)) / columns;
  const lines = useMemo(() => linesOf(sections, columns), [sections, columns]);

  const renderItem = ({item: {section, start}}: {item: Line}) =>
    start === null ? (
      <View style={styles.heading}>
        <Heading size="body" numberOfLines={1}>
          {section.title}
        </Heading>
      </View>
    ) : (
      <View style={styles.row}>
        {section.items.slice(start, start + columns).map(filed => (
          <ReceiptTile
            key={filed.receipt.id}
            {...filed}
            width={tileWidth}
            onPress={onPress}
          />
        ))}
      </View>
    );

  return (
    // A hidden tab measures 0; keeping the last width keeps its place in the list.
    <Fill
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}>
      {width > 0 && (
        <FlatList
          data={lines}
          renderItem={renderItem}
          getItemLayout={(_, index) => ({
            index,
            offset: lines[index].offset,
            length: lines[index].length,
          })}
          initialNumToRender={5}
          maxToRenderPerBatch={3}
          windowSize={5}
          ListFooterComponent={footer}
        />
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  heading: {height: HEADING_HEIGHT, justifyContent: 'center'},
  row: {height: ROW_HEIGHT, flexDirection: 'row', gap: GAP, paddingBottom: GAP},
});
