import { useEffect } from 'react';
import { Linking, useColorScheme, View } from 'react-native';
import { Button } from '../../src/components/common/Button';
import { EmptyState } from '../../src/components/common/EmptyState';
import { FONTS, RADII } from '../../src/constants/theme';
import { useTheme } from '../../src/hooks/useTheme';

export function BrowserDateTimePicker({ mode, value, label, onChange }) {
  const theme = useTheme();
  const colorScheme = useColorScheme();
  const style = {
    padding: 14,
    border: 'none',
    borderRadius: RADII.field,
    background: theme.surfaceTint,
    color: theme.text,
    colorScheme,
    font: `20px ${FONTS.bold}`,
  };
  return (
    <input
      type={mode}
      aria-label={label}
      data-testid="dateTimePicker"
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={style}
    />
  );
}

/** Publishers forbid framing, so this offers a new tab. It fails while the browser is offline. */
export function BrowserWebView({ url, onLoadEnd, onError }) {
  useEffect(() => {
    if (navigator.onLine) onLoadEnd();
    else onError();
  }, [onError, onLoadEnd]);

  return (
    <View style={{ flex: 1, padding: 20 }}>
      <EmptyState icon="globe-outline" title="On a phone, the page loads here" message={url}>
        <Button label="Open in a new tab" variant="outline" onPress={() => Linking.openURL(url)} />
      </EmptyState>
    </View>
  );
}
