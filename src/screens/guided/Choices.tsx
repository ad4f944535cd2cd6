import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Chip, Chips} from '@/components/Chip';
import {KeyCatcher} from './KeyCatcher';
import type {Exits} from './StepFrame';

interface Props extends Exits {
  label: string;
  options: readonly string[];
  /** The option that was picked before; -1 for none. */
  chosen: number;
  /** Given -1 for Enter with nothing marked. */
  onPick(index: number): void;
}

/** Chips that advance on a tap. They keep the firm's order, so the thumb learns them. */
export function Choices({
  label,
  options,
  chosen,
  onPick,
  ...exits
}: Props): ReactElement {
  const [marked, setMarked] = useState(chosen);
  return (
    <View>
      <KeyCatcher
        label={label}
        count={options.length}
        marked={marked}
        onMark={setMarked}
        onEnter={() => onPick(marked)}
        {...exits}
      />
      <View role="radiogroup" aria-label={label}>
        <Chips>
          {options.map((option, index) => (
            <Chip
              key={index}
              label={option}
              selected={index === marked}
              onPress={() => onPick(index)}
            />
          ))}
        </Chips>
      </View>
    </View>
  );
}
