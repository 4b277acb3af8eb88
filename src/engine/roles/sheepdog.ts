import { innate, role } from '../mechanisms/calls';
import { clockBeatTheVote, reminds } from '../mechanisms/day';

export const sheepdog = role('sheepdog', innate(reminds('vote', 'sheepdog.reminder', clockBeatTheVote)));
