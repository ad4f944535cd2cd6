import type {Focus} from './types';

export const focus: Focus = {
  setAside() {
    const element = document.activeElement as HTMLElement | null;
    element?.blur();
    return () => {
      if (document.activeElement === document.body) {
        element?.focus({preventScroll: true});
      }
    };
  },
  onBack: () => () => {},
};
