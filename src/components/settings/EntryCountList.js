import { useTranslation } from 'react-i18next';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

const LIST_ICONS = {
  doseLogs: 'checkmark-circle',
  symptomLogs: 'pulse',
  mealMarks: 'restaurant',
  labResults: 'flask',
  doseChanges: 'swap-vertical',
};

/** A backup's `counts`, each above its count in `storedCounts` unless that is null. */
export function EntryCountList({ counts, storedCounts }) {
  const { t } = useTranslation();
  // Only bedtime mode has meals.
  const hasMeals = counts.mealMarks > 0 || storedCounts?.mealMarks > 0;
  const listNames = Object.keys(LIST_ICONS).filter((name) => hasMeals || name !== 'mealMarks');
  return (
    <ListGroup>
      {listNames.map((listName) => (
        <ListRow
          key={listName}
          accessible
          icon={LIST_ICONS[listName]}
          title={t(`backup.counts.${listName}`, { count: counts[listName] })}
          subtitle={storedCounts && t('backup.storedCount', { total: storedCounts[listName] })}
        />
      ))}
    </ListGroup>
  );
}
