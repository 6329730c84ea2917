import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fonts } from '../../src/theme/tokens';

function readAndroidAssetDirectory() {
  const buildScript = readFileSync('android/app/build.gradle', 'utf8');
  const [, directory = ''] =
    /assets\.srcDirs \+= \["(.+)"\]/.exec(buildScript) ?? [];
  return path.join('android/app', directory);
}

describe.each(Object.values(fonts))('%s', fontFamily => {
  const fileName = `${fontFamily}.otf`;

  test('is under fonts/ in the Android assets, where React Native looks', () => {
    const fontPath = path.join(readAndroidAssetDirectory(), 'fonts', fileName);

    expect(existsSync(fontPath)).toBe(true);
  });

  test('is a resource of the iOS target', () => {
    expect(
      readFileSync('ios/Sparkfold.xcodeproj/project.pbxproj', 'utf8'),
    ).toContain(`/* ${fileName} in Resources */,`);
  });

  test('is registered in Info.plist', () => {
    expect(readFileSync('ios/Sparkfold/Info.plist', 'utf8')).toContain(
      `<string>${fileName}</string>`,
    );
  });
});
