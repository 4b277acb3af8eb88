export * from './colors';
export * from './shape';
export * from './textFit';
export * from './type';
