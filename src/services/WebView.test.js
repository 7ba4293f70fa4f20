import { render } from '@testing-library/react-native';
import { WebView as NativeWebView } from 'react-native-webview';
import { WebView } from './WebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderWebView(url = 'https://example.org/source') {
  const callbacks = { onLoadEnd: jest.fn(), onError: jest.fn() };
  render(<WebView url={url} {...callbacks} />);
  return { ...callbacks, nativeProps: NativeWebView.mock.lastCall?.[0] };
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('WebView loads the URL in incognito mode', () => {
  const { nativeProps } = renderWebView();

  expect(nativeProps).toMatchObject({
    source: { uri: 'https://example.org/source' },
    incognito: true,
  });
});

test.each([
  ['https://example.org/next', true],
  ['http://example.org/', false],
  ['mailto:info@example.org', false],
  ['intent://open?url=https://example.org/', false],
  ['about:blank', false],
])('WebView allows a navigation to %s: %s', (url, expected) => {
  const { nativeProps } = renderWebView();

  expect(nativeProps.onShouldStartLoadWithRequest({ url, isTopFrame: true })).toBe(expected);
});

test('WebView allows an inline iframe', () => {
  const { nativeProps } = renderWebView();
  const request = { url: 'about:srcdoc', isTopFrame: false };

  expect(nativeProps.onShouldStartLoadWithRequest(request)).toBe(true);
});

test('WebView disables every option that hands a URL to another app', () => {
  const { nativeProps } = renderWebView();

  expect(nativeProps).toMatchObject({
    originWhitelist: ['*'],
    setSupportMultipleWindows: false,
    allowsLinkPreview: false,
  });
});

test('WebView reports an error instead of loading an initial http URL', () => {
  const { onError } = renderWebView('http://example.org/');

  expect(NativeWebView).not.toHaveBeenCalled();
  expect(onError).toHaveBeenCalledTimes(1);
});

test('WebView reports the end of a load', () => {
  const { nativeProps, onLoadEnd } = renderWebView();

  nativeProps.onLoadEnd();

  expect(onLoadEnd).toHaveBeenCalledTimes(1);
});

test.each(['onError', 'onHttpError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'WebView reports the native %s event as an error',
  (eventName) => {
    const { nativeProps, onError } = renderWebView();

    nativeProps[eventName]();

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
