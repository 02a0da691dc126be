import {z} from 'zod';

export const exportFormatSchema = z.enum(['json', 'csv']);
export type ExportFormat = z.infer<typeof exportFormatSchema>;

export const EXPORT_FILES = {
  json: {name: 'foyer-export.json', mimeType: 'application/json'},
  csv: {name: 'foyer-export.zip', mimeType: 'application/zip'},
} as const;
