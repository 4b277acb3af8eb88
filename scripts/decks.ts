import { answerEachLine } from './commandLine';
import { answerLine } from './decks/answer';

answerEachLine(answerLine);
