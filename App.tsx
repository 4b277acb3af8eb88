import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_FILES } from './src/assets/fontFiles';
import { OverlayHost, QuestionHost, ToastHost } from './src/components/kit';
import { RoleSheetHost } from './src/components/roles';
import { AppNavigation } from './src/navigation/AppNavigation';

export function App(): ReactElement | null {
  const [fontsLoaded] = useFonts(FONT_FILES);
  if (!fontsLoaded) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          <OverlayHost>
            <AppNavigation firstTab="DecksTab" />
            <RoleSheetHost />
            <QuestionHost />
          </OverlayHost>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
