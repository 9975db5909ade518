import {
  colorsTuple,
  createTheme,
  type CSSVariablesResolver,
  defaultVariantColorsResolver,
} from '@mantine/core';

/** The app's colours. */
const PALETTES = {
  light: {
    background: '#F7F5F0',
    surface: '#FFFFFF',
    text: '#14211D',
    textMuted: '#5C6A65',
    border: '#E7E3DA',
    fieldBorder: '#8B9691',
    primary: '#0B6B55',
    onPrimary: '#FFFFFF',
    primarySubtle: '#E2F0EA',
    accent: '#8A5F0F',
    accentSubtle: '#FAF0D9',
    danger: '#B23A2B',
    dangerSubtle: '#FBE9E5',
    info: '#27508F',
    infoSubtle: '#E3ECF8',
    neutralSubtle: '#EFECE5',
  },
  dark: {
    background: '#0B1311',
    surface: '#15201D',
    text: '#ECF2EF',
    textMuted: '#98A8A2',
    border: '#24322E',
    fieldBorder: '#5E716B',
    primary: '#5FD0AC',
    onPrimary: '#06241B',
    primarySubtle: '#17352C',
    accent: '#EBC373',
    accentSubtle: '#332A14',
    danger: '#F29484',
    dangerSubtle: '#3A1F1B',
    info: '#9DBDF0',
    infoSubtle: '#1B2A40',
    neutralSubtle: '#202D29',
  },
};

export type Tone = 'primary' | 'accent' | 'danger' | 'info' | 'neutral';

const FONT_FAMILY =
  "'Inter Variable', 'Noto Sans Bengali Variable', 'Noto Sans Arabic Variable', sans-serif";
const { light, dark } = PALETTES;

export const theme = createTheme({
  fontFamily: FONT_FAMILY,
  headings: {
    fontFamily: FONT_FAMILY,
    fontWeight: '600',
    sizes: {
      h1: { fontSize: '1.75rem' },
      h2: { fontSize: '1.0625rem' },
      h3: { fontSize: '0.9375rem' },
    },
  },
  primaryColor: 'primary',
  defaultRadius: 'md',
  radius: { md: '10px', lg: '16px' },
  cursorType: 'pointer',
  respectReducedMotion: true,
  colors: {
    primary: colorsTuple(light.primary),
    accent: colorsTuple(light.accent),
    danger: colorsTuple(light.danger),
    info: colorsTuple(light.info),
    neutral: colorsTuple(light.textMuted),
    // Mantine draws borders, hover states and skeletons from these two scales.
    gray: [
      light.background,
      light.neutralSubtle,
      light.border,
      light.border,
      '#CFCCC3',
      light.fieldBorder,
      light.textMuted,
      '#45524D',
      '#2B3833',
      light.text,
    ],
    dark: [
      dark.text,
      '#C2CEC9',
      dark.textMuted,
      dark.fieldBorder,
      '#2E3E39',
      dark.border,
      '#1A2723',
      dark.surface,
      dark.background,
      '#070D0B',
    ],
  },
  variantColorResolver(input) {
    const colors = defaultVariantColorsResolver(input);
    return input.variant === 'filled' ? { ...colors, color: 'var(--app-on-primary)' } : colors;
  },
  components: {
    Alert: { defaultProps: { radius: 'lg' } },
    Anchor: { defaultProps: { inherit: true } },
    Badge: {
      defaultProps: {
        variant: 'light',
        tt: 'none',
        fw: 600,
        fz: 'xs',
        lts: 0,
        h: 24,
        miw: 'max-content',
      },
    },
    Button: { defaultProps: { variant: 'filled' } },
    CloseButton: { defaultProps: { 'aria-label': 'Close' } },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
      styles: { label: { marginBottom: 4 } },
    },
    Modal: {
      defaultProps: { centered: true, radius: 'lg', padding: 'lg' },
      styles: { title: { fontWeight: 600 } },
    },
    Paper: { defaultProps: { radius: 'lg' } },
    Table: { defaultProps: { verticalSpacing: 'sm', horizontalSpacing: 'lg' } },
  },
});

function createToneVariables(
  tone: Tone,
  color: string,
  subtleColor: string,
): Record<string, string> {
  const prefix = `--mantine-color-${tone}`;
  const hoverColor = `color-mix(in srgb, ${subtleColor} 96%, ${color})`;
  return {
    [`${prefix}-filled`]: color,
    [`${prefix}-filled-hover`]: `color-mix(in srgb, ${color} 88%, black)`,
    [`${prefix}-text`]: color,
    [`${prefix}-light`]: subtleColor,
    [`${prefix}-light-hover`]: hoverColor,
    [`${prefix}-light-color`]: color,
    [`${prefix}-outline`]: color,
  };
}

function createSchemeVariables(palette: typeof light): Record<string, string> {
  return {
    '--app-background': palette.background,
    '--app-border': palette.border,
    '--app-field-border': palette.fieldBorder,
    '--app-on-primary': palette.onPrimary,
    '--mantine-color-body': palette.surface,
    '--mantine-color-text': palette.text,
    '--mantine-color-dimmed': palette.textMuted,
    '--mantine-color-placeholder': palette.textMuted,
    '--mantine-color-error': palette.danger,
    '--mantine-color-anchor': palette.primary,
    ...createToneVariables('primary', palette.primary, palette.primarySubtle),
    ...createToneVariables('accent', palette.accent, palette.accentSubtle),
    ...createToneVariables('danger', palette.danger, palette.dangerSubtle),
    ...createToneVariables('info', palette.info, palette.infoSubtle),
    ...createToneVariables('neutral', palette.textMuted, palette.neutralSubtle),
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: { '--app-scripture-font': `'Scheherazade New', ${FONT_FAMILY}` },
  light: createSchemeVariables(light),
  dark: createSchemeVariables(dark),
});
