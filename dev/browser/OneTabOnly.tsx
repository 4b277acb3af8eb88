import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { FONT_FILES } from '../../src/assets/fontFiles';
import { Button, KitProvider } from '../../src/components/kit';
import { TroubleScreen } from '../../src/screens/recovery/TroubleScreen';
import { t } from '../../src/services/words';
import { loadSavedLanguages } from '../../src/stores/language';

/** After a reload, the old page takes a moment to let go. */
const PATIENCE_MS = 1000;

function OpenElsewhere(): ReactElement | null {
  const [fontsLoaded] = useFonts(FONT_FILES);
  if (!fontsLoaded) return null;
  return (
    <KitProvider>
      <TroubleScreen icon="tab" title={t('system.otherTab')} message={t('system.otherTabDetail')}>
        <Button label={t('system.reload')} onPress={() => location.reload()} />
      </TroubleScreen>
    </KitProvider>
  );
}

/** A browser lends the database to one tab at a time, so the app waits here for its turn. */
export function OneTabOnly({ children }: { children: ReactElement }): ReactElement | null {
  // An insecure address has no locks, nor a database: the app will say so itself.
  const [ours, setOurs] = useState(!isSecureContext);
  const [waited, setWaited] = useState(false);

  useEffect(() => {
    if (!isSecureContext) return;
    const { promise: unmounted, resolve: release } = Promise.withResolvers<void>();
    const patience = setTimeout(() => loadSavedLanguages().then(() => setWaited(true)), PATIENCE_MS);
    void navigator.locks.request('duskcaller', () => {
      clearTimeout(patience);
      setOurs(true);
      return unmounted;
    });
    return () => {
      clearTimeout(patience);
      release();
    };
  }, []);

  if (ours) return children;
  return waited ? <OpenElsewhere /> : null;
}
