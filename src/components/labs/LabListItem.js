import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, RADII } from '../../constants/theme';
import { useFormatter } from '../../context/AppContext';
import { useTheme } from '../../hooks/useTheme';
import { Divider } from '../common/Divider';
import { Section } from '../common/Section';
import { LabResultRow } from './LabResultRow';

/** One item of `buildLabListItems`. Adjacent items of a group draw one card under one heading. */
export function LabListItem({ labResult, isGroupedByDate, isFirstInGroup, isLastInGroup }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { surface, border } = useTheme();
  const title = isGroupedByDate ? formatDate(labResult.date) : t('labs.results');
  return (
    <>
      {isFirstInGroup && <Section icon="flask-outline" title={title} style={styles.heading} />}
      <View
        style={[
          styles.segment,
          isFirstInGroup && styles.firstSegment,
          isLastInGroup && styles.lastSegment,
          { backgroundColor: surface, borderColor: border },
        ]}
      >
        <LabResultRow labResult={labResult} isGroupedByDate={isGroupedByDate} />
        {!isLastInGroup && <Divider />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 18, paddingBottom: 9 },
  segment: { paddingHorizontal: CARD_PADDING, borderLeftWidth: 1, borderRightWidth: 1 },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
