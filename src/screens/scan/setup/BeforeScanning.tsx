import type { ReactElement } from 'react';
import { Notice, Section } from '../../../components/kit';
import { t } from '../../../services/words';
import { DealSwitch, LastPlayersButton } from '../../seating';

export function BeforeScanning({ explainCodes }: { explainCodes: boolean }): ReactElement {
  return (
    <>
      {explainCodes && <Notice tone="info" text={t('scan.codesNotPublic')} />}
      <LastPlayersButton />
      <Section title={t('scan.wayToDeal')}>
        <DealSwitch />
      </Section>
    </>
  );
}
