import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { GluestackUIStyledProvider } from '../../components/gluestack';
import { useAppSelector } from '../../state/hooks';
import { ThemeContext, themes } from '../../theme';
import { gluestackConfig } from '../../theme/gluestackConfig';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { display } = useAdapters();
  const appearance = useAppSelector(state => state.display.appearance);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = appearance === 'system' ? systemMode : appearance;

  useEffect(() => display.setColorScheme(appearance), [display, appearance]);

  return (
    <ThemeContext value={themes[mode]}>
      <GluestackUIStyledProvider config={gluestackConfig} colorMode={mode}>
        {children}
      </GluestackUIStyledProvider>
    </ThemeContext>
  );
}
