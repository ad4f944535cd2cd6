import {files} from './files.web';
import type {Printer} from './types';

let frame: HTMLIFrameElement | undefined;

/** Through the browser's own PDF viewer. */
export const printer: Printer = {
  async print({path, title}) {
    // The last frame stays until now: some browsers return from print() before they have read it.
    frame?.remove();
    const page = document.createElement('iframe');
    frame = page;
    page.title = title;
    page.tabIndex = -1;
    page.ariaHidden = 'true';
    page.style.cssText = 'position:fixed;width:0;height:0;border:0';
    page.src = await files.uri(path);
    await new Promise(resolve => {
      page.onload = resolve;
      document.body.append(page);
    });
    page.contentWindow?.print();
  },
};
