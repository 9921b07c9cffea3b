import { OpenSans_400Regular } from '@expo-google-fonts/open-sans/400Regular';
import { OpenSans_600SemiBold } from '@expo-google-fonts/open-sans/600SemiBold';
import { OpenSans_700Bold } from '@expo-google-fonts/open-sans/700Bold';
import { Platform } from 'react-native';

import { TEXT_ZOOM } from './textZoom';

export const FONT_FILES = {
  OpenSans_400Regular,
  OpenSans_600SemiBold,
  OpenSans_700Bold,
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

export const faces = {
  regular: 'OpenSans_400Regular',
  semiBold: 'OpenSans_600SemiBold',
  bold: 'OpenSans_700Bold',
  mono: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

const style = (fontFamily, size, leading) => ({
  fontFamily,
  fontSize: size * TEXT_ZOOM,
  lineHeight: leading * TEXT_ZOOM,
});

export const type = {
  title: style(faces.bold, 20, 27),
  heading: style(faces.bold, 16, 22),
  body: style(faces.regular, 15, 21),
  label: style(faces.semiBold, 15, 20),
  caption: style(faces.regular, 13, 18),
  captionStrong: style(faces.semiBold, 13, 18),
  micro: style(faces.semiBold, 12, 16),
  mono: style(faces.mono, 13, 19),
};
