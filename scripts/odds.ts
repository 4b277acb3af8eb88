import { answerEachLine } from './jsonLines';
import { answerLine } from './odds/answer';

answerEachLine(answerLine);
