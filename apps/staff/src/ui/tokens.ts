const light = {
  paper: '#FFFFFF',
  desk: '#F2F2F0',
  rule: '#D8D8DC',
  edge: '#85858F',
  ink: '#1B1A24',
  pencil: '#5A5966',
  carbon: '#3D2C8D',
  onCarbon: '#FFFFFF',
  carbonWash: '#EDEAFA',
  scrim: 'rgba(16, 16, 21, 0.55)',
  free: '#5A5966',
  freeWash: '#E8E8E8',
  occupied: '#0F56B3',
  occupiedWash: '#DCEAFC',
  waiting: '#9A4300',
  waitingWash: '#FFE3C4',
  ready: '#17663A',
  readyWash: '#DAF2E2',
  danger: '#B0201A',
  dangerWash: '#FCE2E0',
};

export type Colors = typeof light;

const dark: Colors = {
  paper: '#1A1A21',
  desk: '#101015',
  rule: '#34343F',
  edge: '#7C7C8A',
  ink: '#F1F0F5',
  pencil: '#AEADBB',
  carbon: '#BBAEFF',
  onCarbon: '#1A1240',
  carbonWash: '#2A2450',
  scrim: 'rgba(0, 0, 0, 0.7)',
  free: '#AEADBB',
  freeWash: '#24242C',
  occupied: '#8FBEFF',
  occupiedWash: '#15304F',
  waiting: '#FFB874',
  waitingWash: '#4A2A0A',
  ready: '#7FD9A2',
  readyWash: '#123A24',
  danger: '#FF9D96',
  dangerWash: '#4C1A18',
};

export const palettes = { light, dark };

/** A kitchen card's header by its age. The display is always dark, so these have one scheme. */
export const ticketHeaders = {
  green: { backgroundColor: '#1E7A45', color: '#FFFFFF' },
  amber: { backgroundColor: '#F2B233', color: light.ink },
  red: { backgroundColor: '#C22A22', color: '#FFFFFF' },
  held: { backgroundColor: dark.freeWash, color: dark.pencil },
};

export type Scheme = keyof typeof palettes;

/** A colour that has a wash to go with it, as `${tone}Wash`. */
export type StateTone = 'free' | 'occupied' | 'waiting' | 'ready' | 'danger' | 'carbon';

/** A colour for text and icons. */
export type Tone = StateTone | 'ink' | 'pencil' | 'onCarbon' | 'paper';

export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 };

export const radius = { corner: 4, sheet: 12, round: 999 };

export const size = { target: 48, row: 56, twoPanesFrom: 840, column: 640 };
