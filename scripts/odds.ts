import { answerEachLine } from './commandLine';
import { answerLine } from './odds/answer';

answerEachLine(answerLine);
