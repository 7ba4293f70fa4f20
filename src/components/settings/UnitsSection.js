import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LAB_TESTS } from '../../constants/labs';
import { useActions, useSettings } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';

function WeightUnitRow() {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const { weightUnit } = useSettings();
  const isCompact = useIsCompactLayout();
  const [saveUnit] = useAsyncAction((unit) => updateSettings({ weightUnit: unit }));

  const title = t('settings.units.weight');
  const options = [
    { value: 'kg', label: 'kg', accessibleLabel: t('settings.units.kg') },
    { value: 'lb', label: 'lb', accessibleLabel: t('settings.units.lb') },
  ];
  const control = (
    <SegmentedControl label={title} options={options} value={weightUnit} onChange={saveUnit} />
  );
  if (!isCompact) return <ListRow icon="scale" title={title} accessory={control} />;
  return (
    <View style={styles.stackedRow}>
      <ListRow icon="scale" title={title} />
      {control}
    </View>
  );
}

export function UnitsSection() {
  const { t } = useTranslation();
  const { openModal } = useActions();
  const { labUnits } = useSettings();
  return (
    <Section icon="options-outline" title={t('settings.units.title')}>
      <ListGroup>
        <ListRow
          icon="flask"
          title={t('settings.units.labs')}
          subtitle={[...new Set(LAB_TESTS.map((test) => labUnits[test]))].join(', ')}
          onPress={() => openModal('labUnits')}
        />
        <WeightUnitRow />
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  stackedRow: { paddingBottom: 12 },
});
