import {useState} from 'react';

/** The row whose actions were last opened, with a key that differs each time. */
export function useOpened<Item>(): [
  opened: {item: Item; key: number} | undefined,
  open: (item: Item) => void,
] {
  const [opened, setOpened] = useState<{item: Item; key: number}>();
  return [opened, item => setOpened({item, key: (opened?.key ?? 0) + 1})];
}
