import {readFileSync} from 'node:fs';
import {hasNativeCode, packagesIn} from '~/scripts/native/libraries';

test('the packages of a bundle include those that others bring in', () => {
  const sources = [
    'src/a.ts',
    'node_modules/a/node_modules/@b/c/index.js',
    'C:\\p\\node_modules\\d\\x.js',
  ];
  expect([...packagesIn(sources)]).toEqual(['@b/c', 'd']);
  expect(
    ['react-native-svg', 'zod', 'react-native'].map(name =>
      hasNativeCode(`node_modules/${name}`),
    ),
  ).toEqual([true, false, false]);
});

test('the privacy manifest is copied into the iOS app, with the reasons that the file libraries need', () => {
  const project = readFileSync(
    'ios/BookkeepingVoucher.xcodeproj/project.pbxproj',
    'utf8',
  );
  const [resources] =
    /Begin PBXResourcesBuildPhase[^]*End PBXResourcesBuildPhase/.exec(project);
  expect(resources).toContain('PrivacyInfo.xcprivacy in Resources');
  const categories = file =>
    readFileSync(file, 'utf8').match(/NSPrivacyAccessedAPICategory\w+/g) ?? [];
  const ours = categories('ios/BookkeepingVoucher/PrivacyInfo.xcprivacy');
  for (const folder of [
    'react-native-blob-util/ios',
    '@react-native-async-storage/async-storage/apple',
    '@dr.pogodin/react-native-fs/ios',
  ]) {
    expect(ours).toEqual(
      expect.arrayContaining(
        categories(`node_modules/${folder}/PrivacyInfo.xcprivacy`),
      ),
    );
  }
});
