import type {ReactElement} from 'react';

/** On Home, when there is work that no recent backup holds. */
export const BackupReminder = (): ReactElement | null => null;
