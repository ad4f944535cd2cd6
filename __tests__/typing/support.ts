/** The value, or the name of the cause for refusing. */
export const outcome = ({value, problem}) =>
  problem ? problem.code.split('.')[1] : value;

/** As a Japanese keyboard types it. */
export const widen = text =>
  text
    .replace(/[!-~]/g, each => String.fromCharCode(each.charCodeAt(0) + 0xfee0))
    .replace(/ /g, '　');
