export * from './claims';
export * from './day';
export * from './fates';
export * from './links';
export * from './pack';
export * from './protection';
export * from './sight';
