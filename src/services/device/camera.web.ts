import {i18n} from '@/i18n';
import {toPicked} from './fileDialogs.web';
import {encodeJpeg} from './images.web';
import type {Camera} from './types';

const STYLE = {
  dialog:
    'width:100%;height:100%;max-width:none;max-height:none;padding:0;border:0;background:#000',
  video: 'display:block;width:100%;height:calc(100% - 96px)',
  bar: 'display:flex;height:96px;gap:16px;align-items:center;justify-content:center',
  button:
    'min-width:140px;height:52px;border:2px solid #fff;border-radius:26px;cursor:pointer;font:16px NotoSansJP-Bold,sans-serif;',
};

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  style: string,
  ...children: (Node | string)[]
) {
  const node = document.createElement(tag);
  node.style.cssText = style;
  node.append(...children);
  return node;
}

/** Stands in for the system's camera screen. Null when it is closed without a photo. */
function viewfinder(stream: MediaStream): Promise<ImageBitmap | null> {
  const {t} = i18n;
  const video = element('video', STYLE.video);
  const cancel = element(
    'button',
    `${STYLE.button}background:#000;color:#fff`,
    t('common.cancel'),
  );
  const shutter = element(
    'button',
    `${STYLE.button}background:#fff;color:#000`,
    t('device.shutter'),
  );
  const bar = element('div', STYLE.bar, cancel, shutter);
  const dialog = element('dialog', STYLE.dialog, video, bar);
  dialog.ariaLabel = t('device.camera');
  shutter.disabled = true;
  Object.assign(video, {
    srcObject: stream,
    autoplay: true,
    muted: true,
    playsInline: true,
  });
  video.onloadeddata = () => {
    shutter.disabled = false;
    shutter.focus();
  };
  document.body.append(dialog);
  dialog.showModal();
  return new Promise<ImageBitmap | null>(resolve => {
    shutter.onclick = () => resolve(createImageBitmap(video));
    cancel.onclick = dialog.onclose = () => resolve(null);
  }).finally(() => {
    dialog.remove();
    stream.getTracks().forEach(track => track.stop());
  });
}

const isBlocked = () =>
  navigator.permissions.query({name: 'camera'}).then(
    ({state}) => state === 'denied',
    () => false,
  );

export const camera: Camera = {
  async capture() {
    let stream;
    try {
      stream = await navigator.mediaDevices.getUserMedia({
        video: {facingMode: 'environment', width: {ideal: 3000}},
      });
    } catch (error) {
      // Without a camera the error is "not found", whatever the permission.
      const denied =
        (error as Error).name === 'NotAllowedError' || (await isBlocked());
      return {status: denied ? 'denied' : 'unavailable'};
    }
    const frame = await viewfinder(stream);
    if (!frame) {
      return {status: 'cancelled'};
    }
    const file = new File([await encodeJpeg(frame)], 'photo.jpg');
    return {status: 'taken', confirmed: false, photo: toPicked(file)};
  },
};
