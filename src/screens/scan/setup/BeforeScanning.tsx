import type { ReactElement } from 'react';
import { Notice, Section } from '../../../components/kit';
import { DealSwitch, LastPlayersButton } from '../../seating';

export function BeforeScanning({ explainCodes }: { explainCodes: boolean }): ReactElement {
  return (
    <>
      {explainCodes && (
        <Notice
          tone="info"
          text="The publisher’s card codes are not public. Pick a card’s role once, and Duskcaller knows it for good."
        />
      )}
      <LastPlayersButton />
      <Section title="Way to deal">
        <DealSwitch />
      </Section>
    </>
  );
}
