import { useTranslation } from 'react-i18next';
import { GAPS_BY_MODE } from '../../constants/gaps';
import { useActions, useFormatter, useSettings } from '../../context/AppContext';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { DoseChangesRow } from '../doseChanges/DoseChangesRow';
import { MODE_ICONS } from './ScheduleFields';

export function RoutineSection() {
  const { t } = useTranslation();
  const { formatClockTime, formatDuration, formatRange } = useFormatter();
  const { openModal } = useActions();
  const settings = useSettings();
  const { mode, doseTime, tshLow, tshHigh, labUnits } = settings;
  const gapTexts = GAPS_BY_MODE[mode].map((gap) => formatDuration(settings[gap.settingName]));
  const bandText = formatRange(tshLow, tshHigh);

  return (
    <Section icon="medkit-outline" title={t('settings.routine')}>
      <ListGroup>
        <ListRow
          icon={MODE_ICONS[mode]}
          title={t('settings.schedule.title')}
          subtitle={t(`settings.schedule.${mode}.summary`, { time: formatClockTime(doseTime) })}
          onPress={() => openModal('schedule')}
        />
        <ListRow
          icon="hourglass"
          title={t('settings.gaps')}
          subtitle={gapTexts.join(', ')}
          onPress={() => openModal('gaps')}
        />
        <DoseChangesRow />
        <ListRow
          icon="locate"
          title={t('settings.band.title')}
          subtitle={bandText ? `${bandText} ${labUnits.TSH}` : t('settings.band.none')}
          onPress={() => openModal('tshBand')}
        />
      </ListGroup>
    </Section>
  );
}
