import type {SlipType} from '@/domain/slips/slip';

/** A slip's band carries white text, and is the same in both modes. */
const BANDS: Record<SlipType, string> = {
  receipt: '#c62828',
  payment: '#1565c0',
  sales: '#9a5b00',
  purchase: '#6a1b9a',
  transfer: '#2a7430',
};

export const lightTheme = {
  dark: false,
  colors: {
    background: '#f5f5f5',
    card: '#ffffff',
    dialog: '#ffffff',
    input: '#f5f5f5',
    border: '#e0e0e0',
    /** The edge of a control. */
    outline: '#8c8c8c',
    scrim: 'rgba(0,0,0,0.45)',
    /** A fill under `onPrimary`. For blue text use `accent`. */
    primary: '#1976d2',
    onPrimary: '#ffffff',
    text: '#333333',
    muted: '#616161',
    accent: '#1565c0',
    success: '#2e7d32',
    danger: '#c62828',
    warning: '#8a4b00',
    accentTint: '#e3f2fd',
    successTint: '#edf7ee',
    dangerTint: '#fdecea',
    warningTint: '#fff3e0',
    paper: '#fffdf6',
    /** The cell being filled in. */
    highlight: '#fff6cc',
  },
  bands: BANDS,
  /** A slip's rules and printed words, on paper or card. */
  inks: BANDS,
};

export type Theme = typeof lightTheme;
export type Tone =
  'text' | 'muted' | 'accent' | 'success' | 'danger' | 'warning' | 'onPrimary';

export const darkTheme: Theme = {
  dark: true,
  colors: {
    ...lightTheme.colors,
    background: '#121212',
    card: '#1e1e1e',
    dialog: '#232323',
    input: '#2c2c2c',
    border: '#383838',
    outline: '#7d7d7d',
    scrim: 'rgba(0,0,0,0.65)',
    text: '#e0e0e0',
    muted: '#adadad',
    accent: '#90caf9',
    success: '#81c784',
    danger: '#f4a3a0',
    warning: '#ffcc80',
    accentTint: '#14304a',
    successTint: '#1b3320',
    dangerTint: '#45201f',
    warningTint: '#3d2c10',
    paper: '#242320',
    highlight: '#3d3820',
  },
  bands: BANDS,
  inks: {
    receipt: '#f4a3a0',
    payment: '#90caf9',
    sales: '#ffcc80',
    purchase: '#d9a8e2',
    transfer: '#a5d6a7',
  },
};

export const FONTS = {regular: 'NotoSansJP-Regular', bold: 'NotoSansJP-Bold'};
export const TOUCH = 44;
export const RADIUS = 10;
