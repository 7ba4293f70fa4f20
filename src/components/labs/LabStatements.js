import { useTranslation } from 'react-i18next';
import { listLabStatementIds } from '../../content/labContent';
import { Section } from '../common/Section';
import { SourceNote } from '../common/SourceNote';

/** The bundled statements about `test`; with a null `test`, those that apply to every test. */
export function LabStatements({ test }) {
  const { t } = useTranslation();
  const sourceIds = listLabStatementIds(test);
  if (sourceIds.length === 0) return null;
  return (
    <Section icon="book-outline" title={t('labs.info.statements')}>
      {sourceIds.map((sourceId) => (
        <SourceNote key={sourceId} sourceId={sourceId} />
      ))}
    </Section>
  );
}
