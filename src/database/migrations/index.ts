import { budgetsSchema } from './v1/budgetsSchema';
import { notesSchema } from './v1/notesSchema';
import { remindersSchema } from './v1/remindersSchema';
import { scansSchema } from './v1/scansSchema';
import { settingsSchema } from './v1/settingsSchema';
import { splitsSchema } from './v1/splitsSchema';
import { walletSchema } from './v1/walletSchema';

/** Each migration is a list of single statements. `PRAGMA user_version` counts those applied. */
export const MIGRATIONS: string[][] = [
  [
    ...settingsSchema,
    ...notesSchema,
    ...walletSchema,
    ...budgetsSchema,
    ...remindersSchema,
    ...splitsSchema,
    ...scansSchema,
  ],
];
