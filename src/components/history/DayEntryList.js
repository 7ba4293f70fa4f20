import { useActions, useFormatter, useSettings } from '../../context/AppContext';
import { getDoseStatus } from '../../domain/history';
import { compareTshToBand } from '../../domain/tshBand';
import { useDoseDate } from '../../hooks/useCurrentTime';
import { formatDoseChange, formatLabResult, formatMealMark } from '../../i18n/entryText';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { DOSE_STATUS_ICONS, ENTRY_APPEARANCE } from './entryAppearance';

function EditableRow(props) {
  return (
    <ListRow accessory={<Icon name="create-outline" size={20} color="textMuted" />} {...props} />
  );
}

function DoseRow({ date, doseLog }) {
  const { t, formatDate, formatDoseLog } = useFormatter();
  const { openModal } = useActions();
  const doseDate = useDoseDate();
  // A dose can be backdated to any day, so `date` always counts as tracked here.
  const doseStatus = getDoseStatus(
    { date, isMarked: doseLog !== null },
    { startDate: date, doseDate },
  );
  const rowProps = {
    icon: DOSE_STATUS_ICONS[doseStatus],
    title: doseLog ? formatDoseLog(doseLog) : t(`history.status.${doseStatus}`),
  };
  const openForm = () => openModal('doseForm', { date, doseLog });

  if (doseStatus === 'marked') {
    const subtitle = t(`history.dose.sources.${doseLog.source}`);
    return <EditableRow {...rowProps} subtitle={subtitle} onPress={openForm} />;
  }
  if (doseStatus === 'upcoming') {
    const weekday = formatDate(doseDate, 'weekday');
    return <ListRow {...rowProps} subtitle={t('history.dose.countsFor', { weekday })} />;
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={t('history.dose.addHint')}
      accessory={<Icon name="add-circle" size={28} />}
      onPress={openForm}
    />
  );
}

function LabEntryRow({ labResult }) {
  const formatter = useFormatter();
  const { t, formatRange } = formatter;
  const { openModal } = useActions();
  const settings = useSettings();
  const bandPosition = labResult.test === 'TSH' && compareTshToBand(labResult, settings);
  const range = formatRange(labResult.refLow, labResult.refHigh);
  const lines = [
    bandPosition && t(`labs.band.${bandPosition}`),
    range && t('history.labRange', { range }),
    labResult.note,
  ];
  return (
    <EditableRow
      {...ENTRY_APPEARANCE.labResult}
      title={formatLabResult(labResult, formatter)}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={() => openModal('labForm', { labResult })}
    />
  );
}

/** The dose, meals, dose change and lab results of `date`; each row opens its form. */
export function DayEntryList({ date, entries }) {
  const formatter = useFormatter();
  const { openModal } = useActions();
  const { doseLog, mealMarks, doseChange, labResults } = entries;
  return (
    <ListGroup>
      <DoseRow date={date} doseLog={doseLog} />
      {mealMarks.map((mealMark) => (
        <EditableRow
          key={mealMark.id}
          {...ENTRY_APPEARANCE.mealMark}
          title={formatMealMark(mealMark, formatter)}
          onPress={() => openModal('meal', { mealMark })}
        />
      ))}
      {doseChange && (
        <EditableRow
          {...ENTRY_APPEARANCE.doseChange}
          title={formatDoseChange(doseChange, formatter)}
          subtitle={doseChange.note}
          onPress={() => openModal('doseChangeForm', { doseChange })}
        />
      )}
      {labResults.map((labResult) => (
        <LabEntryRow key={labResult.id} labResult={labResult} />
      ))}
    </ListGroup>
  );
}
