import { useEffect, useState } from 'react';
import { App } from '../App';

/** Renders App once `appPromise`, from startDevApp, has resolved. */
export function DevApp({ appPromise }) {
  const [appProps, setAppProps] = useState(null);
  useEffect(() => {
    appPromise.then(setAppProps);
  }, [appPromise]);
  return appProps && <App {...appProps} />;
}
