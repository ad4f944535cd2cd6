import type {Printer} from './types';

let frame: HTMLIFrameElement | undefined;

export const printer: Printer = {
  async print({html, title}) {
    // The last frame stays until now: some browsers return from print() before they have read it.
    frame?.remove();
    const page = (frame = document.createElement('iframe'));
    page.sandbox.add('allow-same-origin', 'allow-modals');
    page.title = title;
    page.tabIndex = -1;
    page.ariaHidden = 'true';
    page.style.cssText = 'position:fixed;width:0;height:0;border:0';
    page.srcdoc = html;
    await new Promise(resolve => {
      page.onload = resolve;
      document.body.append(page);
    });
    await page.contentDocument?.fonts.ready;
    page.contentWindow?.print();
  },
};
