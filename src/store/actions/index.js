export * from './doseActions';
export * from './lifecycleActions';
export * from './loadActions';
export * from './mealActions';
export * from './notificationActions';
export * from './overlayActions';
export * from './settingsActions';
