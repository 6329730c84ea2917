import { readdirSync, readFileSync } from 'node:fs';

const FONT_FILE_NAMES = readdirSync('src/assets/fonts').filter(fileName =>
  fileName.endsWith('.otf'),
);

describe.each(FONT_FILE_NAMES)('%s', fileName => {
  it('has an identical copy in the Android assets', () => {
    const font = readFileSync(`src/assets/fonts/${fileName}`);

    const copy = readFileSync(`android/app/src/main/assets/fonts/${fileName}`);

    expect(copy.equals(font)).toBe(true);
  });

  it('is a resource of the iOS target', () => {
    expect(
      readFileSync('ios/Sparkfold.xcodeproj/project.pbxproj', 'utf8'),
    ).toContain(`/* ${fileName} in Resources */,`);
  });

  it('is registered in Info.plist', () => {
    expect(readFileSync('ios/Sparkfold/Info.plist', 'utf8')).toContain(
      `<string>${fileName}</string>`,
    );
  });
});
