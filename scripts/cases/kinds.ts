export {compose} from './compose';
export {amount, date, search, tax} from './typing';
<<<<<<< HEAD
export {books} from './books';
=======
export {guess} from './guess';
>>>>>>> 3967664 (Suggest accounts and descriptions from the business's own history)
