import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LAB_TESTS } from '../../constants/labs';
import { useActions, useAppState } from '../../context/AppContext';
import { getLatestLabResult } from '../../domain/labResults';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { SegmentedControl } from '../common/SegmentedControl';
import { AddResultButton } from './AddResultButton';
import { LatestResultCard } from './LatestResultCard';

/** @param {string | null} props.selectedTest null shows every test and features TSH. */
export function LabsHeader({ selectedTest, onSelectTest, isEmpty }) {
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

const styles = StyleSheet.create({
  header: { gap: 12 },
  emptyState: { paddingVertical: 16 },
});
