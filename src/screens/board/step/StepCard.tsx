import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Text } from '../../../components/kit';
import type { PromptView } from '../../../engine/view/types';
import { t, words } from '../../../services/words';
import { colors, space } from '../../../theme';
import { CuedScroll } from '../CuedScroll';
import { tintOf } from '../StoryLine';
import { ROOMY_CARD, type CardRoom } from '../table/layout';
import { CardActions } from './CardActions';
import { DayScript } from './DayScript';
import { NightScript } from './NightScript';
import { isDaytime, type StepProps } from './options';

interface Props extends StepProps {
  room: CardRoom;
  narrow: boolean;
}

export function StepCard({ board, prompt, room, narrow }: Props): ReactElement {
  const compact = narrow || room.height < ROOMY_CARD;
  const chosen = prompt.options.find((option) => option.chosen);
  const decided = prompt.pick ? prompt.pick.picked >= prompt.pick.count : chosen !== undefined;
  const daytime = isDaytime(prompt);
  return (
    <Card
      role="region"
      aria-label={t('board.step')}
      style={[compact && styles.compact, room.fixed ? { height: room.height } : { maxHeight: room.height }]}
    >
      {(!daytime || (prompt.kind === 'day' && !chosen && !compact)) && <StepTitle prompt={prompt} />}
      <CuedScroll
        more={t('board.more')}
        fadeTo={colors.surface}
        page={`${prompt.id}/${chosen?.id}/${decided}`}
        contentStyle={compact ? styles.tight : styles.loose}
      >
        {daytime ? (
          <DayScript board={board} prompt={prompt} chosen={chosen} compact={compact} />
        ) : (
          <NightScript board={board} prompt={prompt} decided={decided} compact={compact} />
        )}
      </CuedScroll>
      <CardActions board={board} prompt={prompt} chosen={chosen} />
    </Card>
  );
}

function StepTitle({ prompt: { role, icon, title, progress, pick } }: { prompt: PromptView }): ReactElement {
  const asides = [
    pick && pick.count > 1 && t('board.picked', pick),
    progress && t('board.progress', progress),
  ];
  return (
    <Row>
      <Icon name={icon} size={18} color={tintOf(role?.team ?? null)} />
      <Text
        variant="eyebrow"
        role="heading"
        aria-level={2}
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {words(title)}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.3}>
        {asides.find(Boolean)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  compact: { paddingHorizontal: space.md, paddingVertical: 10, gap: 6 },
  tight: { gap: 6 },
  loose: { gap: space.sm },
  title: { flex: 1 },
});
