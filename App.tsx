import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { FONT_FILES } from './src/assets/fontFiles';
import { KitProvider } from './src/components/kit';
import { GuardedApp } from './src/navigation/GuardedApp';
import { UnopenedScreen } from './src/screens/recovery/UnopenedScreen';
import { openStores, type OpenOutcome } from './src/stores/lifecycle';

void SplashScreen.preventAutoHideAsync();

/** Null while the splash screen should stay up. */
function useStartUp(): OpenOutcome | null {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [opened, setOpened] = useState<OpenOutcome | null>(null);
  const outcome = fontsLoaded || fontError ? opened : null;

  useEffect(() => void openStores().then(setOpened), []);
  useEffect(() => {
    if (outcome) SplashScreen.hide();
  }, [outcome]);
  return outcome;
}

export function App(): ReactElement {
  const outcome = useStartUp();
  return (
    <KitProvider>
      {outcome && (outcome === 'ready' ? <GuardedApp /> : <UnopenedScreen reason={outcome} />)}
    </KitProvider>
  );
}
