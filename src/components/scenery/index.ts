export { Moonrise, WolfOverVillage } from './Moonrise';
export { Skyline } from './Skyline';
export { Wordmark } from './Wordmark';
