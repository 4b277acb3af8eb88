import type { ReactElement } from 'react';
import { Section, Sheet, Text } from '../../../components/kit';
import type { Role } from '../../../data/types';
import { t } from '../../../services/words';
import { CardStrip } from '../summary/CardStrip';

export function AboutOddsSheet({
  unjudged,
  onClose,
}: {
  unjudged: Role[];
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet title={t('odds.about')} onClose={onClose}>
      <Section title={t('odds.about.who')}>
        <Text>{t('odds.about.whoText')}</Text>
      </Section>
      <Section title={t('odds.about.miss')}>
        <Text>{t('odds.about.missText')}</Text>
      </Section>
      {unjudged.length > 0 && (
        <Section title={t('odds.about.cards')}>
          <CardStrip roleIds={unjudged.map(({ id }) => id)} />
          <Text>{t('odds.about.cardsText', { cards: unjudged })}</Text>
        </Section>
      )}
      <Section title={t('odds.about.length')}>
        <Text>{t('odds.about.lengthText')}</Text>
      </Section>
    </Sheet>
  );
}
