const light = {
  ground: '#FFFFFF',
  surface: '#F2F5F1',
  changed: '#FFF0B8',
  ink: '#101712',
  muted: '#3F4A42',
  primary: '#0A5229',
  'on-primary': '#FFFFFF',
  danger: '#931515',
  border: '#6B776E',
  rule: '#DCE3DB',
  scrim: '#0D120F99',
};

export type Role = keyof typeof light;
export type Colors = Record<Role, string>;

export const PALETTES = {
  light,
  dark: {
    ground: '#0D120F',
    surface: '#19211C',
    changed: '#362C08',
    ink: '#F3F6F2',
    muted: '#BAC5BC',
    primary: '#72DB98',
    'on-primary': '#0D120F',
    danger: '#FFB0A6',
    border: '#7F8D83',
    rule: '#2A352E',
    scrim: '#000000B3',
  },
  scoreboard: {
    ground: '#0A3D20',
    surface: '#11502C',
    changed: '#362C08',
    ink: '#FFFFFF',
    muted: '#D3E6D8',
    primary: '#FFE27A',
    'on-primary': '#101712',
    danger: '#FFC9C2',
    border: '#8FB89C',
    rule: '#2C6743',
    scrim: '#000000B3',
  },
} satisfies Record<string, Colors>;

export type PaletteName = keyof typeof PALETTES;

export const FONTS = { display: 'BarlowSemiCondensed_600SemiBold', heavy: 'BarlowSemiCondensed_700Bold' };

/** Size and line height, in points. */
export const TYPE = { caption: [14, 19], body: [17, 23], name: [20, 25], title: [28, 32], score: [48, 52] };
