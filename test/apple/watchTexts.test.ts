import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { watch } from '../../src/i18n/en/watch';

const SWIFT_TEXTS_DIRECTORY = path.join(
  __dirname,
  '../../ios/WatchCore/Sources/WatchCore/Texts',
);

/** watchOS cannot open Settings, hides a refusal of heart rate, and announces pages itself. */
const WEAR_OS_TEXTS = listTexts([
  watch.ready.openSettings,
  watch.ready.heartRateOff,
  watch.navigate.page,
  watch.messages.batterySaver,
]);

it('gives the Apple Watch every shared text of the Wear OS app', () => {
  const swiftSource = readdirSync(SWIFT_TEXTS_DIRECTORY)
    .map(name => readFileSync(path.join(SWIFT_TEXTS_DIRECTORY, name), 'utf8'))
    .join('')
    .replace(/\\\((\w+)\)/g, '{{$1}}');

  const missingTexts = listTexts(watch).filter(
    text => !WEAR_OS_TEXTS.includes(text) && !swiftSource.includes(`"${text}"`),
  );

  expect(missingTexts).toEqual([]);
});

function listTexts(texts: string | object): string[] {
  return typeof texts === 'string'
    ? [texts]
    : Object.values(texts).flatMap(listTexts);
}
