import { requireNativeModule } from 'expo';

/** modules/levowing-surfaces. It exists only on iOS, so only `.ios.js` adapters import it. */
export const surfacesModule = requireNativeModule('LevowingSurfaces');
