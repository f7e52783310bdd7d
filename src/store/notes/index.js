export * from './addendumThunks';
export * from './approvalThunks';
export * from './conflictThunks';
export * from './draftThunks';
export * from './editThunks';
export * from './loadThunks';
export * from './selectors';
export { syncNow } from './sendThunks';
export * from './todaySelectors';
