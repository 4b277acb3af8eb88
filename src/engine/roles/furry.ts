import { knowsOwnCard } from '../game/marking';
import { innate, role } from '../mechanisms/calls';
import { clockBeatTheVote, reminds } from '../mechanisms/day';
import { hunts } from '../mechanisms/pack';

export const furry = role(
  'furry',
  hunts,
  innate(reminds('vote', 'furry.reminder', clockBeatTheVote)),
  innate({
    ballot: (actor) =>
      clockBeatTheVote(actor) && knowsOwnCard(actor) ? { kind: 'spares', voter: actor.self } : null,
  }),
);
