import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { Button } from '../common/Button';

const MIN_BUTTON_WIDTH = 130;

/** One row, which leaves room for the fields above the keyboard. Large text stacks the buttons. */
export function LabFormButtons({ canAddAnother, isBusy, onSubmit }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const buttonStyle = [styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];
  return (
    <View style={styles.row}>
      {canAddAnother && (
        <Button
          label={t('labs.form.saveAndAdd')}
          variant="tinted"
          isSmall
          onPress={() => onSubmit({ shouldAddAnother: true })}
          style={buttonStyle}
        />
      )}
      <Button
        label={t('labs.form.save')}
        isBusy={isBusy}
        onPress={() => onSubmit({ shouldAddAnother: false })}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8, borderRadius: RADII.button },
});
