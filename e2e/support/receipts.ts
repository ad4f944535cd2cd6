import {PDFDocument} from '@cantoo/pdf-lib';
import type {Locator, Page} from '@playwright/test';
import {button} from './app';

export interface Scan {
  name: string;
  buffer: Buffer;
}

/** A till receipt with a red top, drawn by the browser. `sideways` stores it as a phone held upright does. */
export async function photo(
  page: Page,
  name: string,
  {sideways = false} = {},
): Promise<Scan> {
  const url = await page.evaluate(turned => {
    const canvas = document.createElement('canvas');
    [canvas.width, canvas.height] = turned ? [1200, 900] : [900, 1200];
    const pen = canvas.getContext('2d')!;
    if (turned) {
      pen.translate(0, 900);
      pen.rotate(-Math.PI / 2);
    }
    pen.fillStyle = '#fffdf6';
    pen.fillRect(0, 0, 900, 1200);
    pen.fillStyle = '#c62828';
    pen.fillRect(0, 0, 900, 120);
    pen.fillStyle = '#333333';
    pen.font = '60px NotoSansJP-Regular';
    [
      '領収書',
      '2027年1月6日',
      'コピー用紙 ¥3,000',
      '消費税 10% ¥300',
      '合計 ¥3,300',
    ].forEach((words, row) => pen.fillText(words, 120, 320 + row * 150));
    return canvas.toDataURL('image/jpeg');
  }, sideways);
  const jpeg = Buffer.from(url.split(',')[1], 'base64');
  const turnRight =
    'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000';
  const exif = Buffer.from(sideways ? turnRight : '', 'hex');
  return {
    name,
    buffer: Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]),
  };
}

export async function pdf(
  name: string,
  pages = 1,
  passwords?: {ownerPassword: string; userPassword?: string},
): Promise<Scan> {
  const document = await PDFDocument.create();
  for (let number = 1; number <= pages; number++) {
    document
      .addPage()
      .drawText(`Invoice, page ${number}`, {x: 60, y: 740, size: 40});
  }
  if (passwords) {
    document.encrypt(passwords);
  }
  return {name, buffer: Buffer.from(await document.save())};
}

/** From the Receipts tab or the Link receipt dialog, in either language. */
export async function importScans(page: Page, scans: Scan[]) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, /^(Import scan|スキャンを取り込む)$/)
    .filter({visible: true})
    .last()
    .click();
  const mimeType = 'application/octet-stream';
  await (await choosing).setFiles(scans.map(scan => ({...scan, mimeType})));
}

/** Moves fingers from one set of places to another, given in points from the target's centre. */
export async function drag(target: Locator, from: number[][], to: number[][]) {
  const box = (await target.boundingBox())!;
  const cdp = await target.page().context().newCDPSession(target.page());
  const at = (share: number) =>
    from.map(([x, y], id) => ({
      id,
      x: box.x + box.width / 2 + x + (to[id][0] - x) * share,
      y: box.y + box.height / 2 + y + (to[id][1] - y) * share,
    }));
  const send = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: ReturnType<typeof at>,
  ) => cdp.send('Input.dispatchTouchEvent', {type, touchPoints});
  await send('touchStart', at(0));
  for (let step = 1; step <= 12; step++) {
    await send('touchMove', at(step / 12));
  }
  await send('touchEnd', []);
}

/** Spreads two fingers to four times their distance. */
export const pinchOpen = (target: Locator) =>
  drag(
    target,
    [-30, 30].map(x => [x, 0]),
    [-120, 120].map(x => [x, 0]),
  );
