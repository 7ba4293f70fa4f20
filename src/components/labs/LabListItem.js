import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/AppContext';
import { ListGroupSegment } from '../common/ListGroupSegment';
import { LabResultRow } from './LabResultRow';

/** One item of `buildLabListItems`. Adjacent items of a group draw one card under one heading. */
export function LabListItem({ labResult, isGroupedByDate, isFirstInGroup, isLastInGroup }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const title = isGroupedByDate ? formatDate(labResult.date) : t('labs.results');
  return (
    <ListGroupSegment
      icon="flask-outline"
      title={title}
      isFirst={isFirstInGroup}
      isLast={isLastInGroup}
    >
      <LabResultRow labResult={labResult} isGroupedByDate={isGroupedByDate} />
    </ListGroupSegment>
  );
}
