import { vars } from 'nativewind';
import { createContext, use, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { PALETTES, type Colors, type PaletteName } from './tokens';

const PaletteContext = createContext<PaletteName>('light');

const cssVariables = (colors: Colors) =>
  vars(Object.fromEntries(Object.entries(colors).map(([role, value]) => [`--${role}`, value])));

const VARIABLES = {
  light: cssVariables(PALETTES.light),
  dark: cssVariables(PALETTES.dark),
  scoreboard: cssVariables(PALETTES.scoreboard),
};

/**
 * A view whose colour classes take their values from one palette. Without `name` it restates the
 * palette around it, which content in a modal needs: on the web that is drawn outside its parent.
 */
export function Palette({ name, ...props }: Omit<ViewProps, 'style'> & { name?: PaletteName }): ReactElement {
  const inherited = use(PaletteContext);
  return (
    <PaletteContext value={name ?? inherited}>
      <View {...props} style={VARIABLES[name ?? inherited]} />
    </PaletteContext>
  );
}

/** For the few things that take no class: SVG, switches and spinners. */
export function useColors(): Colors {
  return PALETTES[use(PaletteContext)];
}
