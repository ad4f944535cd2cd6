export interface RowPress {
  /** The row's `data-row`. */
  row: number;
  /** How far below the top of the view it stood. */
  top: number;
}

export interface HtmlViewProps {
  /** A whole document, whose own policy stops it from running or fetching anything. */
  html: string;
  title: string;
  /** The row with the id `current` is brought this far below the top of the view. */
  currentTop?: number;
  /** For a tap anywhere on a row that has `data-row`. */
  onRowPress(press: RowPress): void;
}

/** What the web view runs in the page. It is text because Hermes keeps no function's source. */
export const rowScript = (currentTop = 0): string => `
document.onclick = function (event) {
  var row = event.target.closest('[data-row]');
  if (row) {
    var press = {row: +row.dataset.row, top: row.getBoundingClientRect().top};
    window.ReactNativeWebView.postMessage(JSON.stringify(press));
  }
};
var current = document.getElementById('current');
if (current) {
  window.scrollBy(0, current.getBoundingClientRect().top - ${currentTop});
}
true;`;
