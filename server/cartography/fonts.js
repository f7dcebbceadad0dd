import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

const notoSans = (faceName, cut) => ({
  faceName,
  file: resolve(`@expo-google-fonts/noto-sans/${cut}/NotoSans_${cut}.ttf`),
});

export const fonts = {
  regular: notoSans('Noto Sans Regular', '400Regular'),
  medium: notoSans('Noto Sans Medium', '500Medium'),
  semiBold: notoSans('Noto Sans SemiBold', '600SemiBold'),
  bold: notoSans('Noto Sans Bold', '700Bold'),
  italic: notoSans('Noto Sans Medium Italic', '500Medium_Italic'),
};
