import {fireEvent, render, screen} from '@testing-library/react-native';
import {Input} from '@/components/Field';
import {ThemeProvider} from '@/theme/ThemeProvider';
import {onPlatforms} from './onPlatforms';

const themed = (dark, props) => (
  <ThemeProvider dark={dark}>
    <Input testID="input" {...props} />
  </ThemeProvider>
);
const input = () => screen.getByTestId('input');

onPlatforms(os => {
  test('a number field asks for a keyboard that the platform has', () => {
    render(themed(false, {numeric: true}));
    expect(input().props.keyboardType).toBe(
      os === 'ios' ? 'numbers-and-punctuation' : 'numeric',
    );
  });

  test('the text that a change of colour applies again is what was typed, and typing never rewrites it', () => {
    render(themed(false, {defaultValue: '切手'}));
    fireEvent.changeText(input(), '切手だい');
    screen.rerender(themed(false, {defaultValue: '切手だい'}));
    expect(input().props.defaultValue).toBe('切手');
    screen.rerender(themed(true, {defaultValue: '切手'}));
    expect(input().props.defaultValue).toBe('切手だい');
  });
});
