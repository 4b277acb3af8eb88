export * from './colors';
export * from './shape';
export * from './skies';
export * from './textFit';
export * from './type';
