import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { ExportSummary } from '../../components/export/ExportSummary';
import { FormatField } from '../../components/export/FormatField';
import { RangeFields } from '../../components/export/RangeFields';
import { useActions } from '../../context/AppContext';
import { createRangeParsers, getRecentRange } from '../../domain/exportRange';
import { useCalendarDate } from '../../hooks/useCurrentTime';
import { useExportSummary } from '../../hooks/useExportSummary';
import { useParsedForm } from '../../hooks/useParsedForm';

const DEFAULT_PRESET = 'last90Days';

export function ExportSheet() {
  const { t } = useTranslation();
  const { shareExport } = useActions();
  const today = useCalendarDate();
  const form = useParsedForm({
    defaultValues: {
      format: 'pdf',
      preset: DEFAULT_PRESET,
      ...getRecentRange(DEFAULT_PRESET, today),
    },
    parsers: createRangeParsers(today),
    onSubmit: shareExport,
    failureMessageKey: 'errors.shareFailed',
  });
  const { control, trigger, formState, isSubmitting } = form;
  const { preset, startDate, endDate } = useWatch({ control });
  const summary = useExportSummary({ preset, startDate, endDate });
  const isRangeValid = Object.keys(formState.errors).length === 0;

  // Validates on each change; otherwise a reversed range would read as an empty one.
  useEffect(() => {
    trigger();
  }, [preset, startDate, endDate, trigger]);

  const shareButton = (
    <Button
      label={isSubmitting ? t('exportForm.preparing') : t('exportForm.share')}
      icon="share-outline"
      isBusy={isSubmitting}
      disabled={!isRangeValid || summary?.entryCount === 0}
      onPress={form.submit}
    />
  );
  return (
    <Sheet title={t('exportForm.title')} subtitle={t('exportForm.subtitle')} footer={shareButton}>
      <RangeFields form={form} />
      {isRangeValid && <ExportSummary summary={summary} />}
      <FormatField form={form} />
    </Sheet>
  );
}
