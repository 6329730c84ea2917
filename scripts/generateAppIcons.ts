// Writes the launcher icons and splash logos of both platforms from one drawing.
// Usage: tsx scripts/generateAppIcons.ts
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Sparkfold/Images.xcassets';

const INK = '#1A1A1A';
const PAPER = '#FFFFFF';
const DARK_THEME_INK = '#E6E6E6';

// The mark is a note with a spark cut out of it and one corner folded. It is
// drawn on Android's 108-unit adaptive icon grid, inside the 66-unit safe zone.
const NOTE_PATH =
  'M41,33H67A8,8 0 0 1 75,41V58.5H66.5A8,8 0 0 0 58.5,66.5V75H41A8,8 0 0 1 33,67V41A8,8 0 0 1 41,33Z';
const SPARK_PATH =
  'M50.5,38.5C51.8,46.2 54.8,49.2 62.5,50.5C54.8,51.8 51.8,54.8 50.5,62.5C49.2,54.8 46.2,51.8 38.5,50.5C46.2,49.2 49.2,46.2 50.5,38.5Z';
const FOLD_PATH = 'M60.5,74.6V66.5A6,6 0 0 1 66.5,60.5H74.6Z';
const FOLD_OPACITY = 0.62;

// Launchers show the central 72 units; the mark itself spans the central 42.
const ICON_VIEW_BOX = '18 18 72 72';
const MARK_VIEW_BOX = '33 33 42 42';

const ANDROID_ICON_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const IOS_ICON_SIZE = 1024;
const SPLASH_MARK_SIZE = 84;

function createSvg(viewBox: string, color: string, background = ''): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">
  ${background}<path fill="${color}" fill-rule="evenodd" d="${NOTE_PATH}${SPARK_PATH}"/>
  <path fill="${color}" fill-opacity="${FOLD_OPACITY}" d="${FOLD_PATH}"/>
</svg>
`;
}

function createIconSvg(cornerRadius: number, backgroundColor = INK): string {
  const background = `<rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${backgroundColor}"/>`;
  return createSvg(ICON_VIEW_BOX, PAPER, background);
}

function createVectorDrawable(
  size: number,
  scale: number,
  color: string,
): string {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp"
    android:height="${size}dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="${scale}" android:scaleY="${scale}">
        <path android:fillColor="${color}" android:fillType="evenOdd" android:pathData="${NOTE_PATH}${SPARK_PATH}" />
        <path android:fillColor="${color}" android:fillAlpha="${FOLD_OPACITY}" android:pathData="${FOLD_PATH}" />
    </group>
</vector>
`;
}

function writeOutput(filePath: string, data: string | Buffer): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, data);
}

function rasterizeSvg(svg: string, size: number) {
  return sharp(Buffer.from(svg)).resize(size, size).png();
}

async function writeAndroidAssets(): Promise<void> {
  writeOutput(
    `${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`,
    createVectorDrawable(108, 0.9, PAPER),
  );
  // The system draws a splash logo in a 288 dp box.
  const splashScale = (SPLASH_MARK_SIZE / 42) * (108 / 288);
  writeOutput(
    `${ANDROID_RESOURCES}/drawable/splash_logo.xml`,
    createVectorDrawable(288, splashScale, '@color/splash_logo'),
  );
  // Android 7 has no adaptive icons.
  for (const [density, size] of Object.entries(ANDROID_ICON_SIZES)) {
    writeOutput(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      await rasterizeSvg(createIconSvg(16), size).toBuffer(),
    );
  }
}

async function writeIosAssets(): Promise<void> {
  // The App Store rejects a default icon with an alpha channel, while the dark
  // variant leaves its background to the system.
  const icons = {
    default: rasterizeSvg(createIconSvg(0), IOS_ICON_SIZE).removeAlpha(),
    dark: rasterizeSvg(createIconSvg(0, 'none'), IOS_ICON_SIZE),
  };
  for (const [name, icon] of Object.entries(icons)) {
    writeOutput(
      `${IOS_ASSETS}/AppIcon.appiconset/${name}.png`,
      await icon.toBuffer(),
    );
  }
  const splashColors = { light: INK, dark: DARK_THEME_INK };
  for (const [name, color] of Object.entries(splashColors)) {
    for (const scale of [2, 3]) {
      const svg = createSvg(MARK_VIEW_BOX, color);
      writeOutput(
        `${IOS_ASSETS}/SplashLogo.imageset/${name}@${scale}x.png`,
        await rasterizeSvg(svg, SPLASH_MARK_SIZE * scale).toBuffer(),
      );
    }
  }
}

async function generateAppIcons(): Promise<void> {
  writeOutput('assets/icon.svg', createIconSvg(16));
  await writeAndroidAssets();
  await writeIosAssets();
}

generateAppIcons();
