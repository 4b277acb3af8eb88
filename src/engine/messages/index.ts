export { paragraph, phrase, type Argument, type KeyAndArguments, type Phrase } from './phrase';
export { inEnglish, renderer, type Render } from './render';
