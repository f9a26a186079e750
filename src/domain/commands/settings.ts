import { settingsSchema, type Settings } from '../schema';
import { createSuccess, type Command } from './command';

export const updateSettings: Command<Partial<Settings>> = (ledger, changes) =>
  createSuccess({ ...ledger, settings: settingsSchema.parse({ ...ledger.settings, ...changes }) });
