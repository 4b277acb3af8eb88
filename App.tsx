import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { FONT_FILES } from './src/assets/fontFiles';
import { KitProvider } from './src/components/kit';
import { GuardedApp } from './src/navigation/GuardedApp';
import { SlowStartScreen } from './src/screens/recovery/SlowStartScreen';
import { UnopenedScreen } from './src/screens/recovery/UnopenedScreen';
import { openStores, type OpenOutcome } from './src/stores/lifecycle';

void SplashScreen.preventAutoHideAsync();

const LONGEST_SPLASH_MS = 3000;

/** Null while the splash screen should stay up. */
type StartUp = OpenOutcome | 'slow' | null;

function useStartUp(): StartUp {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [opened, setOpened] = useState<StartUp>(null);
  const outcome = fontsLoaded || fontError ? opened : null;

  useEffect(() => {
    const patience = setTimeout(() => setOpened('slow'), LONGEST_SPLASH_MS);
    void openStores()
      .finally(() => clearTimeout(patience))
      .then(setOpened);
  }, []);
  useEffect(() => {
    if (outcome) SplashScreen.hide();
  }, [outcome]);
  return outcome;
}

function screenFor(outcome: StartUp): ReactElement | null {
  if (outcome === 'ready') return <GuardedApp />;
  return outcome === 'slow' ? <SlowStartScreen /> : outcome && <UnopenedScreen reason={outcome} />;
}

export function App(): ReactElement {
  return <KitProvider>{screenFor(useStartUp())}</KitProvider>;
}
