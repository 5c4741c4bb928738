import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { BehindDialogs } from '@/components/BehindDialogs';
import { ICON_FONT } from '@/components/Icon';
import { KeyboardSpace } from '@/components/KeyboardSpace';
import { TapShield } from '@/components/TapShield';
import { Toasts } from '@/components/Toasts';
import { StoresContext } from '@/hooks/useStores';
import type { AppStores } from '@/stores/appStores';
import { paperTheme } from '@/theme/libraryThemes';
import { palette } from '@/theme/palette';
import { FONT_FILES } from '@/theme/type';

import { Navigator } from './Navigator';
import { CrashGuard } from './recovery/CrashGuard';
import { LaunchProblemScreen } from './recovery/LaunchProblemScreen';
import { GestureRoot } from './shared/GestureRoot';
import { KitProvider } from './shared/KitProvider';

export const FONTS = { ...FONT_FILES, ...ICON_FONT };

export function App({ stores }: { stores: AppStores }): ReactElement {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const { phase } = useStore(stores.launch);
  // The system's fonts are better than no order book.
  const canDraw = (fontsLoaded || fontError !== null) && phase.name !== 'opening';

  useEffect(() => {
    if (canDraw) hideSplash();
  }, [canDraw]);

  return (
    <GestureRoot style={styles.root}>
      <StatusBar style="dark" />
      <SafeAreaProvider>
        <StoresContext value={stores}>
          <KitProvider>
            <KeyboardSpace>
              <CrashGuard>
                <PaperProvider theme={paperTheme}>
                  <BehindDialogs>
                    {canDraw &&
                      (phase.name === 'ready' ? (
                        <Navigator />
                      ) : (
                        <LaunchProblemScreen phase={phase} />
                      ))}
                  </BehindDialogs>
                </PaperProvider>
              </CrashGuard>
            </KeyboardSpace>
          </KitProvider>
        </StoresContext>
        <TapShield />
        <Toasts />
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: palette.page } });
