export * as api from './api';
export * as chart from './chart';
export * as common from './common';
export * as newSlip from './newSlip';
export * as setup from './setup';
export * as slip from './slip';
export * as storage from './storage';
export * as typing from './typing';
