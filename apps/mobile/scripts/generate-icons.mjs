// Writes every native icon from assets/logo.json. Needs rsvg-convert and ImageMagick.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.dirname(import.meta.dirname);
const ANDROID_RESOURCES = `${APP_DIRECTORY}/android/app/src/main/res`;
const IOS_ASSETS = `${APP_DIRECTORY}/ios/Kithnote/Images.xcassets`;
const ANDROID_ICON_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const IOS_ICON_SIZES = [40, 58, 60, 80, 87, 120, 180, 1024];
const LAUNCH_LOGO_POINTS = 96;
const CORNER_RADII = { square: 0, rounded: 19, circle: 42 };
// The mark is 54 units wide and centered on this coordinate.
const MARK_CENTER = 54;

const logo = JSON.parse(readFileSync(`${APP_DIRECTORY}/assets/logo.json`, 'utf8'));

function writePng(outputPath, size, shape) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="12 12 84 84">
    <linearGradient id="fill" x2="1" y2="1">
      <stop stop-color="${logo.gradientStart}" />
      <stop offset="1" stop-color="${logo.gradientEnd}" />
    </linearGradient>
    <rect x="12" y="12" width="84" height="84" rx="${CORNER_RADII[shape]}" fill="url(#fill)" />
    <path d="${logo.markPath}" fill="${logo.markColor}" fill-rule="evenodd" />
  </svg>`;
  const png = execFileSync('rsvg-convert', ['--width', size], { input: svg });
  // The App Store rejects an icon that has an alpha channel.
  const format = shape === 'square' ? 'png24' : 'png32';
  execFileSync('convert', ['-', '-strip', `${format}:${outputPath}`], { input: png });
}

function writeMarkDrawable(name, sizeDp, viewportSize) {
  const offset = viewportSize / 2 - MARK_CENTER;
  writeFileSync(
    `${ANDROID_RESOURCES}/drawable/${name}.xml`,
    `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">
    <group android:translateX="${offset}" android:translateY="${offset}">
        <path
            android:fillColor="${logo.markColor}"
            android:fillType="evenOdd"
            android:pathData="${logo.markPath}" />
    </group>
</vector>
`
  );
}

function writeAndroidIcons() {
  for (const [density, size] of Object.entries(ANDROID_ICON_SIZES)) {
    writePng(`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`, size, 'rounded');
    writePng(`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_round.png`, size, 'circle');
  }
  // A launcher shows the middle two thirds of an adaptive icon: 84 of 126 units.
  writeMarkDrawable('ic_launcher_foreground', 108, 126);
  writeMarkDrawable('ic_notification', 24, 60);
  writeFileSync(
    `${ANDROID_RESOURCES}/drawable/ic_launcher_background.xml`,
    `<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:startColor="${logo.gradientStart}"
        android:endColor="${logo.gradientEnd}" />
</shape>
`
  );
}

function writeIosIcons() {
  for (const size of IOS_ICON_SIZES) {
    writePng(`${IOS_ASSETS}/AppIcon.appiconset/icon-${size}.png`, size, 'square');
  }
  for (const scale of [2, 3]) {
    const outputPath = `${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`;
    writePng(outputPath, LAUNCH_LOGO_POINTS * scale, 'rounded');
  }
}

writeAndroidIcons();
writeIosIcons();
