import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import {InteractionManager} from 'react-native';
import App from '~/App';
import type {Day} from '@/domain/calendar';
import {i18n} from '@/i18n';
import {keepStorageApart} from '@/services/device/storageName.web';
import {realServices} from '@/services/realServices';
import type {PreviewConfig} from './config';
import {plant} from '~/support/books/plant';

// Long lists would otherwise draw more rows only when the browser is idle, which a headless one may never report.
InteractionManager.setDeadline(8);

/** The real time of day, on another day. */
const clockOn = (day: Day) => (): Date =>
  new Date(`${day}T${new Date().toTimeString().slice(0, 8)}`);

async function start(): Promise<void> {
  const config: PreviewConfig = await (await fetch('preview.json')).json();
  keepStorageApart(config.storageName);
  const services = realServices(config.storageName);
  services.suggestedServer = config.suggestedServer;
  if (config.today) {
    services.now = clockOn(config.today);
  }
  if (config.seed && (await services.claimBooks())) {
    await plant(services.keyValues, config.seed);
  }
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  // A tablet has its fonts from the start; a page that goes offline must too.
  await Promise.all([...document.fonts].map(font => font.load()));
  createRoot(document.getElementById('root') as HTMLElement).render(
    createElement(App, {services}),
  );
}

void start();
