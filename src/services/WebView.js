import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';

// The library opens every URL outside originWhitelist in another app. All origins pass that
// list, so that isRequestAllowed decides instead.
const ALL_ORIGINS = ['*'];
const INLINE_FRAME_URLS = ['about:blank', 'about:srcdoc'];

const isHttpsUrl = (url) => /^https:\/\//i.test(url);

function isRequestAllowed({ url, isTopFrame }) {
  // iOS also asks about iframes without a src attribute, which make no network request.
  return isHttpsUrl(url) || (isTopFrame === false && INLINE_FRAME_URLS.includes(url));
}

/**
 * An incognito browser view that fills its parent. It loads only https pages and never hands a
 * URL to another app.
 *
 * @param {object} props
 * @param {string} props.url
 * @param {() => void} props.onLoadEnd A load has ended. Also called after onError.
 * @param {() => void} props.onError The main page failed to load, returned an HTTP error or
 *   crashed, or `url` is not https. The caller renders the error state.
 */
export function WebView({ url, onLoadEnd, onError }) {
  // Android does not pass the initial URL to onShouldStartLoadWithRequest.
  const isBlocked = !isHttpsUrl(url);
  const reportBlockedUrl = useEffectEvent(() => onError());
  useEffect(() => {
    if (isBlocked) reportBlockedUrl();
  }, [isBlocked]);

  if (isBlocked) return null;
  return (
    <NativeWebView
      source={{ uri: url }}
      incognito
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isRequestAllowed}
      // A new window (Android) or a link preview (iOS) would open the system browser.
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      onLoadEnd={onLoadEnd}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      renderError={() => null}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { flex: 1 },
});
