// Hermes has no Intl.PluralRules, which i18next needs for counted texts.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { backup } from './en/backup';
import { common } from './en/common';
import { editor } from './en/editor';
import { gpx } from './en/gpx';
import { map } from './en/map';
import { routes } from './en/routes';
import { sessions } from './en/sessions';
import { settings } from './en/settings';
import { startup } from './en/startup';
import { sync } from './en/sync';
import { watch } from './en/watch';

const englishTexts = {
  backup,
  common,
  editor,
  gpx,
  map,
  routes,
  sessions,
  settings,
  startup,
  sync,
  watch,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishTexts };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: englishTexts } },
  initAsync: false,
  // React Native renders plain text, so HTML escaping would show up on screen.
  interpolation: { escapeValue: false },
});
