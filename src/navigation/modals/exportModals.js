import { ExportSheet } from '../../screens/modals/ExportSheet';

export const EXPORT_MODALS = { export: ExportSheet };
