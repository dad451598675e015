export const fontFiles = {
  'Inter-ExtraLight': require('@assets/fonts/Inter-ExtraLight.ttf'),
  'Inter-Regular': require('@assets/fonts/Inter-Regular.ttf'),
  'Inter-SemiBold': require('@assets/fonts/Inter-SemiBold.ttf'),
  Icons: require('@assets/fonts/Icons.ttf'),
  WeatherIcons: require('@assets/fonts/WeatherIcons.otf'),
};

/** One family per weight: Android ignores `fontWeight` on a font loaded by name. */
export const fonts = {
  thin: 'Inter-ExtraLight',
  regular: 'Inter-Regular',
  bold: 'Inter-SemiBold',
  icons: 'Icons',
  weatherIcons: 'WeatherIcons',
} as const satisfies Record<string, keyof typeof fontFiles>;

/** `maxScale` limits growth under large-text settings, most of all for what is large already. */
export const typeScale = {
  temperature: { size: 92, line: 96, maxScale: 1.1 },
  narrowTemperature: { size: 78, line: 84, maxScale: 1.1 },
  gauge: { size: 40, line: 46, maxScale: 1 },
  title: { size: 28, line: 34, maxScale: 1.4 },
  heading: { size: 20, line: 26, maxScale: 1.7 },
  lead: { size: 17, line: 22, maxScale: 1.9 },
  body: { size: 15, line: 20, maxScale: 2 },
  small: { size: 13, line: 18, maxScale: 2 },
  caption: { size: 12, line: 16, maxScale: 2 },
  /** For the tab bar and chart axes, whose slots cannot grow. */
  fixed: { size: 12, line: 16, maxScale: 1.15 },
} as const;

export type TypeSize = keyof typeof typeScale;
