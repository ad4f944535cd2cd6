export {cellName} from './cellNames';
