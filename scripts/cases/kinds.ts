export {amount, date, search, tax} from './typing';
