import {StyleSheet} from 'react-native';
import {themedStyles} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import {LINE_NUMBER_WIDTH} from './columns';

export const usePaperStyles = themedStyles(({colors}) => ({
  row: {flexDirection: 'row'},
  line: {borderTopWidth: 1},
  corner: {width: LINE_NUMBER_WIDTH},
  cells: {flex: 1, flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
  number: {
    width: LINE_NUMBER_WIDTH,
    minHeight: TOUCH - 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  cell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    justifyContent: 'flex-end',
    borderLeftWidth: 1,
  },
  stackedCell: {borderBottomWidth: StyleSheet.hairlineWidth},
  head: {borderLeftWidth: 1, paddingVertical: 3, justifyContent: 'center'},
  content: {flexGrow: 1, flexBasis: 0, minWidth: 0},
  shared: {minWidth: 150},
  written: {
    flexGrow: 1,
    minHeight: TOUCH - 1,
    justifyContent: 'center',
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
  spare: {borderLeftWidth: 1},
  invitation: {paddingLeft: 8, paddingTop: 13},
  side: {justifyContent: 'center', paddingLeft: 8},
  active: {backgroundColor: colors.highlight},
  frame: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  wrongFrame: {borderColor: colors.danger},
  problems: {
    width: '100%',
    paddingHorizontal: 12,
    paddingVertical: 4,
    gap: 2,
    backgroundColor: colors.dangerTint,
  },
}));
