import { memo, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Row, Text, textRoom } from '../../../components/kit';
import { ClockRing } from '../../../components/timer';
import type { OptionView, PlayerId } from '../../../engine';
import { t, words } from '../../../services/words';
import { colors, goldRim, radius, shaded, TOUCH } from '../../../theme';
import { CuedScroll } from '../CuedScroll';
import { ShowCardButton } from '../show/ShowCardButton';
import { SMALL_PRINT, tintOf } from '../StoryLine';
import { USUAL_TABLE } from '../table/layout';
import { taking } from './actions';
import { CARD_PADDING, showsDefenseClock, showsFromCard, type CardContents } from './cardLayout';
import { Choices } from './Choices';
import { Countdown } from './Countdown';
import { chosenOption, dayButtons, hasChoices, isUnderWay, type StepProps } from './options';
import { GAP } from './pages';
import { Tally } from './Tally';

interface Props extends CardContents {
  /** Changes with each page. */
  turn: string;
  maxHeight: number;
  narrow: boolean;
  children: ReactNode;
}

interface Heading {
  title: string;
  aside: string | null;
  icon: string;
  color: string;
  clock: boolean;
}

const TOP = { top: 0, bottom: 0 };
const ONE_LINE = { ...SMALL_PRINT, numberOfLines: 1, adjustsFontSizeToFit: true };

function headingOf({ board, prompt }: StepProps): Heading {
  const { tally, progress, role } = prompt;
  const nameOf = (player: PlayerId | null | undefined): string | undefined =>
    board.tiles.find(({ id }) => id === player)?.name;
  const chosen = isUnderWay(prompt) ? chosenOption(prompt) : undefined;
  const clock = showsDefenseClock({ prompt });
  const accuser = nameOf(board.day?.accuser);
  const accusation = accuser ? t('board.accusedBy', { name: accuser }) : t('board.tapAccuser');
  return {
    title:
      tally && prompt.kind === 'defense'
        ? t('board.voteOn', { name: nameOf(tally.target) ?? '' })
        : words(tally?.title ?? chosen?.label ?? prompt.title),
    aside: clock ? accusation : progress && t('board.progress', progress),
    icon: chosen?.icon ?? prompt.icon,
    color: tintOf(role?.team ?? null),
    clock,
  };
}

/** Its place is kept, and it is drawn a frame after the words. */
function DefenseClock(): ReactElement {
  const due = useDeferredValue(true, false);
  return due ? <ClockRing preset="defense" size={TOUCH} /> : <View style={styles.clock} />;
}

const Title = memo(function Title({ title, aside, icon, color, clock }: Heading): ReactElement {
  return (
    <Row>
      {clock ? <DefenseClock /> : <Icon name={icon} size={18} color={color} />}
      <View style={clock ? styles.stacked : styles.inLine}>
        <Text
          variant="eyebrow"
          role="heading"
          aria-level={2}
          aria-live="polite"
          {...ONE_LINE}
          style={styles.title}
        >
          {title}
        </Text>
        {aside !== null && (
          <Text variant="caption" {...ONE_LINE} style={styles.aside}>
            {aside}
          </Text>
        )}
      </View>
    </Row>
  );
});

/** On a crowded board their place is kept, and they are first drawn just after the words. */
function DayButtons({
  board,
  prompt,
  options,
}: StepProps & { options: readonly OptionView[] }): ReactElement {
  const due = useDeferredValue(true, board.tiles.length <= USUAL_TABLE);
  return (
    <Row gap={GAP} style={styles.buttons}>
      {due &&
        options.map((option, index) => (
          <Button
            key={index}
            oneLine
            small
            snug
            style={styles.button}
            tone={option.id === 'eliminate' && !option.needsInput ? 'danger' : 'quiet'}
            label={words(option.label)}
            {...taking(prompt, option)}
          />
        ))}
    </Row>
  );
}

export function StepCard({
  board,
  prompt,
  showings,
  turn,
  maxHeight,
  narrow,
  children,
}: Props): ReactElement {
  const choosing = hasChoices(prompt);
  const dayOptions = dayButtons(prompt);
  const showing = showsFromCard({ board, prompt, showings });
  return (
    <View role="region" aria-label={t('board.step')} style={[styles.card, { maxHeight }]}>
      <Title {...headingOf({ board, prompt })} />
      {/* A page is set to fit. This is for letters that turn out wider than they were measured. */}
      <CuedScroll more={t('board.more')} turn={turn} wanted={TOP} contentStyle={styles.page}>
        {children}
      </CuedScroll>
      {(choosing || showing) && (
        <Row gap={GAP}>
          {choosing && <Choices prompt={prompt} />}
          {showing && (
            <ShowCardButton
              showings={showings}
              iconOnly={choosing && (narrow || textRoom(1) > 1 || prompt.options.length > 2)}
            />
          )}
        </Row>
      )}
      {prompt.seconds !== null && <Countdown key={prompt.id} seconds={prompt.seconds} />}
      {prompt.tally && (
        <Tally
          promptId={prompt.id}
          tally={prompt.tally}
          needed={board.day?.votesNeeded ?? null}
          narrow={narrow}
        />
      )}
      {dayOptions.length > 0 && <DayButtons board={board} prompt={prompt} options={dayOptions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...goldRim,
    ...CARD_PADDING,
    ...shaded({ top: colors.raised, bottom: colors.surface }),
    gap: GAP,
    borderRadius: radius.xl,
  },
  clock: { width: TOUCH, height: TOUCH },
  buttons: { minHeight: TOUCH },
  button: { flexGrow: 1, flexShrink: 1 },
  page: { gap: GAP },
  inLine: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: GAP },
  stacked: { flex: 1, gap: 2 },
  title: { flexShrink: 1 },
  aside: { flexShrink: 0 },
});
