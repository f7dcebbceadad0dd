// Draws the logo into every icon and launch image of both platforms: node dev/generators/icons.js
import { mkdir, writeFile } from 'node:fs/promises';
import { colors } from '@radblatt/app/src/theme/colors.js';
import { LOGO_SIZE, LOGO_STROKES } from '@radblatt/app/src/theme/logo.js';
import sharp from 'sharp';

const ANDROID = new URL('../../app/android/app/src/main/res/', import.meta.url);
const IOS = new URL('../../app/ios/Radblatt/Images.xcassets/', import.meta.url);

/** The logo as a PNG. `margin` is on each side, in the logo's own units. */
function picture({ sizePx, margin, ground = 'none', cornerShare = 0 }) {
  const side = LOGO_SIZE + 2 * margin;
  const strokes = LOGO_STROKES.map(
    ({ path, width }) => `<path d="${path}" stroke-width="${width}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" rx="${cornerShare * side}" fill="${ground}"/>
    <g transform="translate(${margin} ${margin})" fill="none" stroke="${colors.white}"
      stroke-linecap="round" stroke-linejoin="round">${strokes.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).png();
}

function vectorDrawable({ sizeDp, margin }) {
  const side = LOGO_SIZE + 2 * margin;
  const strokes = LOGO_STROKES.map(
    ({ path, width }) => `
        <path
            android:pathData="${path}"
            android:strokeColor="${colors.white}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="${width}" />`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${side}"
    android:viewportHeight="${side}">
    <group android:translateX="${margin}" android:translateY="${margin}">${strokes.join('')}
    </group>
</vector>
`;
}

async function write(folder, name, content) {
  const file = new URL(name, folder);
  await mkdir(new URL('.', file), { recursive: true });
  await writeFile(file, content);
}

const icon = { margin: 28, ground: colors.accent };

// The App Store refuses an icon that has an alpha channel.
await write(
  IOS,
  'AppIcon.appiconset/AppIcon.png',
  picture({ ...icon, sizePx: 1024 }).removeAlpha(),
);
await write(IOS, 'Logo.imageset/Logo@2x.png', picture({ sizePx: 240, margin: 0 }));
await write(IOS, 'Logo.imageset/Logo@3x.png', picture({ sizePx: 360, margin: 0 }));

// Launchers show only a circle of 66 dp for sure. Android 7 has no adaptive icons, and takes the PNG.
await write(
  ANDROID,
  'drawable/ic_launcher_foreground.xml',
  vectorDrawable({ sizeDp: 108, margin: 66 }),
);
await write(ANDROID, 'drawable/ic_notification.xml', vectorDrawable({ sizeDp: 24, margin: 2 }));
await write(
  ANDROID,
  'mipmap-xxxhdpi/ic_launcher.png',
  picture({ ...icon, sizePx: 192, cornerShare: 0.2 }),
);
