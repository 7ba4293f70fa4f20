import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_GAP_MIN } from '../../constants/limits';
import { useFormField } from '../../hooks/useFormField';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../common/Card';
import { FieldError } from '../common/fields/FieldError';
import { FormInput } from '../common/fields/FormInput';
import { IconButton } from '../common/IconButton';
import { Section } from '../common/Section';
import { SourceBadge } from '../common/SourceBadge';

const STEP_MIN = 5;

export function GapField({ form, gap }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isCompact = useIsCompactLayout();
  const field = useFormField(form, gap.settingName);
  const { foreground, track } = theme[gap.tone];
  const name = t(`gaps.name.${gap.name}`);

  function renderStepButton(icon, labelKey, deltaMin) {
    const steppedMin = (Number.parseInt(field.value, 10) || 0) + deltaMin;
    return (
      <IconButton
        icon={icon}
        label={t(labelKey, { name })}
        color={foreground}
        background={track}
        onPress={() => field.setValue(String(Math.min(Math.max(steppedMin, 0), MAX_GAP_MIN)))}
        style={!isCompact && styles.largeButton}
      />
    );
  }

  return (
    <Card tone={gap.tone}>
      <Section
        icon={gap.icon}
        title={name}
        color={foreground}
        accessory={<SourceBadge sourceId={gap.sourceId} />}
      >
        <View style={styles.stepper}>
          {renderStepButton('remove', 'gaps.decrease', -STEP_MIN)}
          <FormInput
            field={field}
            label={t('gaps.fieldLabel', { name })}
            unit={t('gaps.minuteUnit')}
            isNumeric
            inputMode="numeric"
            selectTextOnFocus
            style={[
              styles.box,
              !isCompact && styles.centeredBox,
              { backgroundColor: theme.surface },
            ]}
            inputStyle={[styles.input, { color: foreground }]}
          />
          {renderStepButton('add', 'gaps.increase', STEP_MIN)}
        </View>
        <FieldError message={field.errorMessage} />
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 2 },
  largeButton: { width: 52, height: 52 },
  box: { flex: 1 },
  centeredBox: { paddingRight: 52 },
  input: { textAlign: 'right' },
});
