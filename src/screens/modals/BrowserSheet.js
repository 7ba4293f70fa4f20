import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Divider } from '../../components/common/Divider';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Sheet } from '../../components/common/Sheet';
import { SCREEN_MARGIN } from '../../constants/theme';
import { getSource } from '../../content/getSource';
import { useServices } from '../../context/AppContext';
import { useTheme } from '../../hooks/useTheme';

function SourcePage({ url, onError }) {
  const { WebView } = useServices();
  const { surface } = useTheme();
  const [isLoading, setIsLoading] = useState(true);
  return (
    <View style={styles.page}>
      <WebView url={url} onLoadEnd={() => setIsLoading(false)} onError={onError} />
      {isLoading && (
        <LoadingState style={[StyleSheet.absoluteFill, { backgroundColor: surface }]} />
      )}
    </View>
  );
}

export function BrowserSheet({ sourceId }) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const { badge, url } = getSource(sourceId);

  return (
    <Sheet title={badge} subtitle={new URL(url).hostname} isFullHeight>
      <Divider />
      {hasFailed ? (
        <View style={[styles.page, styles.failure]}>
          <EmptyState
            icon="cloud-offline-outline"
            title={t('sources.offline.title')}
            message={t('sources.offline.message')}
          >
            <Button
              label={t('common.retry')}
              variant="outline"
              onPress={() => setHasFailed(false)}
            />
          </EmptyState>
        </View>
      ) : (
        <SourcePage url={url} onError={() => setHasFailed(true)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  failure: { padding: SCREEN_MARGIN },
});
