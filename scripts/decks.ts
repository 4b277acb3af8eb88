import { answerLine } from './decks/answer';
import { answerEachLine } from './jsonLines';

answerEachLine(answerLine);
