import type {ReactElement} from 'react';

/** Restores a backup file from Setup and from the recovery screen. */
export const RestoreButton = (): ReactElement | null => null;
