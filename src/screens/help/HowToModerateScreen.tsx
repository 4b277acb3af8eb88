import type { ReactElement } from 'react';
import { Button, Screen, SecretCard, Text } from '../../components/kit';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Topic } from './Topic';

export function HowToModerateScreen(): ReactElement {
  const { goBack } = useAppNavigation();
  return (
    <Screen back title="How to moderate" footer={<Button label="Got it" onPress={goBack} />}>
      <Topic
        icon="account-group"
        title="The game"
        text="A few players are secretly werewolves. Each night they take a victim, and each day the table votes somebody out. You don’t play: you know everything, and give nothing away."
      />
      <Topic
        icon="cards"
        title="1. Deal"
        text="Build a deck and tap Quick Play. Stack the cards in the order shown, out of sight, and deal them face down around the circle, starting at seat 1."
      />
      <Topic
        icon="weather-night"
        title="2. Night"
        text="All eyes close. Read each call aloud, tap the player that the role points to, and answer only with your hands."
      >
        <Text variant="speech">“Words like these are for the table.”</Text>
        <SecretCard compact>
          <Text>Words in a dashed box are only for you.</Text>
        </SecretCard>
      </Topic>
      <Topic
        icon="weather-sunset-up"
        title="3. Dawn"
        text="The app works out who died. Check it, read out the news, and confirm. The dead may watch, but not speak."
      />
      <Topic
        icon="white-balance-sunny"
        title="4. Day"
        text="Start the clock and let them argue. An accused player gets a short defense, then hands go up: more than half of the living puts them out. End the day, and night falls again."
      />
      <Topic
        icon="trophy"
        title="5. The end"
        text="The village wins when no wolf is left. The wolves win when they equal the rest. Some roles have a goal of their own; the app watches for them all."
      />
      <Topic
        icon="lightbulb-on"
        title="Good habits"
        text="Keep walking at night, and speak to the middle of the room. Give a dead role’s call as long as a living one’s. After a wrong tap, use Undo, or rewind from the log."
      />
    </Screen>
  );
}
