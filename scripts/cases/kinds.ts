export {compose} from './compose';
export {amount, date, search, tax} from './typing';
export {books} from './books';
export {guess} from './guess';
