import {
  type CSSVariablesResolver,
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  type MantineThemeComponents,
} from '@mantine/core';
import { commonText } from '../text/common';

/** Each tone is its strong colour, then its wash. Mantine's colour names stand for the states of LOOK.md. */
const LIGHT = {
  paper: '#FFFFFF',
  desk: '#F2F2F0',
  rule: '#D8D8DC',
  edge: '#85858F',
  ink: '#1B1A24',
  onTone: '#FFFFFF',
  tones: {
    carbon: ['#3D2C8D', '#EDEAFA'],
    gray: ['#5A5966', '#E8E8E8'],
    blue: ['#0F56B3', '#DCEAFC'],
    orange: ['#9A4300', '#FFE3C4'],
    green: ['#17663A', '#DAF2E2'],
    red: ['#B0201A', '#FCE2E0'],
  } satisfies Record<string, [string, string]>,
};

const DARK: typeof LIGHT = {
  paper: '#1A1A21',
  desk: '#101015',
  rule: '#34343F',
  edge: '#7C7C8A',
  ink: '#F1F0F5',
  onTone: '#1A1240',
  tones: {
    carbon: ['#BBAEFF', '#2A2450'],
    gray: ['#AEADBB', '#24242C'],
    blue: ['#8FBEFF', '#15304F'],
    orange: ['#FFB874', '#4A2A0A'],
    green: ['#7FD9A2', '#123A24'],
    red: ['#FF9D96', '#4C1A18'],
  },
};

function variablesOf({ paper, desk, rule, edge, ink, onTone, tones }: typeof LIGHT): Record<string, string> {
  const toneColors = Object.entries(tones).flatMap(([name, [tone, wash]]) => [
    ...['filled', 'light-color', 'text', 'outline'].map((use) => [`${name}-${use}`, tone]),
    ...['light', 'light-hover', 'outline-hover'].map((use) => [`${name}-${use}`, wash]),
    [`${name}-filled-hover`, `color-mix(in srgb, ${tone} 88%, ${ink})`],
  ]);
  const colors = Object.entries({
    body: paper,
    text: ink,
    dimmed: tones.gray[0],
    placeholder: tones.gray[0],
    error: tones.red[0],
    anchor: tones.carbon[0],
    default: paper,
    'default-color': ink,
    'default-hover': tones.gray[1],
    'default-border': rule,
  });
  return {
    ...Object.fromEntries([...toneColors, ...colors].map(([name, value]) => [`--mantine-color-${name}`, value])),
    '--desk': desk,
    '--edge': edge,
    '--on-tone': onTone,
  };
}

export const cssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: variablesOf(LIGHT),
  dark: variablesOf(DARK),
});

/** Large enough for a thumb, and for a phone not to zoom in on a field. */
const MEDIUM = ['Button', 'Checkbox', 'Input', 'InputWrapper', 'Radio', 'SegmentedControl', 'Switch'];

const components: MantineThemeComponents = {
  ...Object.fromEntries(MEDIUM.map((name) => [name, { defaultProps: { size: 'md' } }])),
  CloseButton: { defaultProps: { 'aria-label': commonText.close } },
};

export const theme = createTheme({
  fontFamily: '"IBM Plex Sans", sans-serif',
  headings: { fontWeight: '600', sizes: { h1: { fontSize: '1.375rem' }, h2: { fontSize: '1.125rem' } } },
  defaultRadius: 4,
  primaryColor: 'carbon',
  colors: { carbon: colorsTuple(LIGHT.tones.carbon[0]) },
  cursorType: 'pointer',
  respectReducedMotion: true,
  components,
  variantColorResolver(input) {
    const colors = defaultVariantColorsResolver(input);
    if (input.variant === 'filled') return { ...colors, color: 'var(--on-tone)' };
    return input.variant === 'default' ? { ...colors, border: '1px solid var(--edge)' } : colors;
  },
});
