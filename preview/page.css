@font-face {
  font-family: NotoSansJP-Regular;
  src: url('../src/assets/fonts/NotoSansJP-Regular.ttf');
  font-weight: 100 900;
}
@font-face {
  font-family: NotoSansJP-Bold;
  src: url('../src/assets/fonts/NotoSansJP-Bold.ttf');
  font-weight: 100 900;
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}

/* A tablet keeps the screen under another laid out; `display: none` would throw that work away. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none;
  opacity: 0;
}

/* Tabs that are not in view lie under the one that is, where the Tab key would still reach them. */
#root [style*='z-index: -1'] {
  content-visibility: hidden;
}

/* Chromium would take a sideways drag for its own scrolling, hold back the last move, and deliver it in the next swipe. */
[data-testid='slip-row'] {
  touch-action: pan-y;
  user-select: none;
}
