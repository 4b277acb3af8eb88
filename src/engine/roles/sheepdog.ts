import { innate, role } from '../mechanisms/calls';
import { clockBeatTheVote, reminds } from '../mechanisms/day';

export const sheepdog = role(
  'sheepdog',
  innate(reminds('vote', 'must vote to eliminate, as the clock ran out.', clockBeatTheVote)),
);
