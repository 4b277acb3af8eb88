import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { OverlayHost, QuestionHost } from '../components/kit';
import { RoleSheetHost } from '../components/roles';
import { CrashScreen } from '../screens/recovery/CrashScreen';
import { linkClocksToGame } from '../stores/gameClock';
import { useLiveGame } from '../stores/liveGame';
import { AppNavigation } from './AppNavigation';

const inGame = (): boolean => useLiveGame.getState().game !== null;

/** Every screen and sheet. The stores lie outside it, so a crash in here costs no play. */
export function GuardedApp(): ReactElement {
  const [openOnBoard, setOpenOnBoard] = useState(inGame);
  useEffect(() => linkClocksToGame(), []);
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <CrashScreen
          inGame={inGame()}
          onReturn={(toGame) => {
            setOpenOnBoard(toGame);
            resetErrorBoundary();
          }}
        />
      )}
    >
      <OverlayHost>
        <AppNavigation openOnBoard={openOnBoard} />
        <RoleSheetHost />
        <QuestionHost />
      </OverlayHost>
    </ErrorBoundary>
  );
}
