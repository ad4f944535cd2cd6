import {readFileSync} from 'node:fs';
import {dirname, join, relative} from 'node:path';
import {RECEIPTS_FOLDER} from '@/domain/backup/layout';
import {absolute} from '@/services/device/disk';
import {files} from '@/services/device/files';
import {includeInSystemBackup} from '@/services/device/systemBackup';
import {DEVICE_MARK} from '@/services/device/deviceMark';
import {TEMP_FOLDER} from '@/services/device/types';
import {THUMBNAIL_FOLDER} from '@/services/receipts/thumbnails';
import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  mkdir,
  state,
} from './nativeFs';
import {onPlatforms} from './onPlatforms';

jest.mock('@dr.pogodin/react-native-fs', () => require('./nativeFs'));

/** As `DatabaseFiles` in AsyncStorage's shared-storage module lays it out. */
const DATABASE = 'async-storage/databases/books';

onPlatforms(os => {
  test('on iOS the books and receipts are in the system’s backup, and scratch files are not', async () => {
    const folder = join(
      LibraryDirectoryPath,
      'Application Support/com.example.renamed',
      DATABASE,
    );
    const store = {
      getMany: () => mkdir(folder, {NSURLIsExcludedFromBackupKey: true}),
    };
    await includeInSystemBackup(store, 'books');
    const paths = [RECEIPTS_FOLDER, THUMBNAIL_FOLDER, TEMP_FOLDER]
      .map(name => `${name}/a`)
      .concat(DEVICE_MARK);
    for (const path of paths) {
      await files.write(path, Uint8Array.of(1));
    }
    expect([...state.excludedFromBackup]).toEqual(
      os === 'ios' ? paths.slice(1).map(path => dirname(absolute(path))) : [],
    );
  });
});

describe('Android’s rules', () => {
  const read = path =>
    readFileSync(
      join(__dirname, '../../../android/app/src/main', path),
      'utf8',
    );
  const section = (text, tag) => text.split(new RegExp(`</?${tag}>`))[1];
  const copied = (rules, transfer) => {
    const included = [
      ...rules.matchAll(/<include domain="(.+?)" path="(.+?)"(.*?)\/>/g),
    ]
      .filter(
        ([, , , flags]) =>
          transfer || !flags.includes('deviceToDeviceTransfer'),
      )
      .map(([, domain, path]) => `${domain}/${path}`);
    const inFiles = path =>
      `file/${relative(DocumentDirectoryPath, absolute(path))}`;
    return Object.entries({
      books: `database/${DATABASE}/books.sqlite`,
      receipts: inFiles(`${RECEIPTS_FOLDER}/a.jpg`),
      scratch: inFiles(`${TEMP_FOLDER}/backup.tar`),
      mark: inFiles(DEVICE_MARK),
      token: 'file/datastore/RN_KEYCHAIN.preferences_pb',
    })
      .filter(([, path]) => included.some(start => path.startsWith(start)))
      .map(([name]) => name);
  };
  const latest = read('res/xml/data_extraction_rules.xml');

  test('are named by the manifest', () => {
    expect(read('AndroidManifest.xml')).toMatch(
      /allowBackup="true"\s+android:dataExtractionRules="@xml\/data_extraction_rules"\s+android:fullBackupContent="@xml\/backup_rules"/,
    );
  });

  test.each([
    ['12, to the cloud', section(latest, 'cloud-backup'), false, ['books']],
    [
      '12, to a new device',
      section(latest, 'device-transfer'),
      true,
      ['books', 'receipts'],
    ],
    ['9, to the cloud', read('res/xml-v28/backup_rules.xml'), false, ['books']],
    [
      '9, to a new device',
      read('res/xml-v28/backup_rules.xml'),
      true,
      ['books', 'receipts'],
    ],
    ['7', read('res/xml/backup_rules.xml'), true, ['books']],
  ])('on Android %s', (_when, rules, transfer, expected) => {
    expect(copied(rules, transfer)).toEqual(expected);
  });
});
