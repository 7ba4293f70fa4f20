import { surfacesModule } from './surfacesModule';

export const widgets = {
  /** Replaces the snapshot file in the app group and reloads every widget. */
  publishSnapshot: (snapshot) => surfacesModule.publishToWidgets(JSON.stringify(snapshot)),
  /** iOS widgets send no requests: their marks arrive through the event queue. */
  subscribeToRequests() {},
};
