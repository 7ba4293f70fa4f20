import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { ScreenFrame, useScreenPadding } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { AddResultButton } from '../components/labs/AddResultButton';
import { buildLabListItems } from '../components/labs/buildLabListItems';
import { LabListItem } from '../components/labs/LabListItem';
import { LabsFooter } from '../components/labs/LabsFooter';
import { LatestResultCard } from '../components/labs/LatestResultCard';
import { LAB_TESTS } from '../constants/labs';
import { useActions, useAppState } from '../context/AppContext';
import { getLatestLabResult } from '../domain/labResults';

// About two rows beyond each edge of the screen.
const DRAW_DISTANCE = 120;

/** @param {string | null} props.selectedTest null shows every test and features TSH. */
function LabsHeader({ selectedTest, onSelectTest, isEmpty }) {
  const { t } = useTranslation();
  const { openModal } = useActions();
  const test = selectedTest ?? 'TSH';
  const name = t(`labs.names.${test}`);
  const latestResult = useAppState((state) => getLatestLabResult(state.labResults, test));
  const filterOptions = [
    { value: null, label: t('labs.all') },
    ...LAB_TESTS.map((value) => ({ value, label: t(`labs.names.${value}`) })),
  ];
  const infoButton = (
    <IconButton
      icon="information-circle-outline"
      label={t('labs.info.open', { name })}
      onPress={() => openModal('labInfo', { test })}
    />
  );
  return (
    <View style={styles.header}>
      <ScreenHeader title={t('labs.title')} subtitle={t('labs.subtitle')} action={infoButton} />
      <SegmentedControl
        label={t('labs.filter')}
        options={filterOptions}
        value={selectedTest}
        onChange={onSelectTest}
      />
      {latestResult && <LatestResultCard labResult={latestResult} />}
      {isEmpty ? (
        <View style={styles.emptyState}>
          <EmptyState
            icon="flask"
            title={selectedTest ? t('labs.empty.testTitle', { name }) : t('labs.empty.title')}
            message={t('labs.empty.message')}
          >
            <AddResultButton test={test} />
          </EmptyState>
        </View>
      ) : (
        <AddResultButton test={test} />
      )}
    </View>
  );
}

function renderItem({ item }) {
  return <LabListItem {...item} />;
}

function getItemKey({ labResult }) {
  return labResult.id;
}

export function LabsScreen() {
  const padding = useScreenPadding();
  const labResults = useAppState((state) => state.labResults);
  const [selectedTest, setSelectedTest] = useState(null);
  const items = useMemo(
    () => buildLabListItems(labResults, selectedTest),
    [labResults, selectedTest],
  );
  return (
    <ScreenFrame>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        drawDistance={DRAW_DISTANCE}
        // Anchoring to a row would scroll the header away when a result is added above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <LabsHeader
            selectedTest={selectedTest}
            onSelectTest={setSelectedTest}
            isEmpty={items.length === 0}
          />
        }
        ListFooterComponent={<LabsFooter test={selectedTest} />}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
  emptyState: { paddingVertical: 16 },
});
