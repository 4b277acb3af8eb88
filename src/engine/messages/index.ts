export { paragraph, phrase, type Argument, type Phrase } from './phrase';
