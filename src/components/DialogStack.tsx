import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';

/**
 * Gives a dialog the keyboard and the system's Back, which call `close`.
 * Returns the way to give them back.
 */
export type TakeInput = (close: () => void) => () => void;

interface Layer {
  id: string;
  content: ReactNode;
  /** Its screen is under another, such as the sign-in form. It stays mounted, with what was typed. */
  hidden: boolean;
}

class Stack {
  /** The lowest first. */
  private layers: readonly Layer[] = [];
  private readonly listeners = new Set<() => void>();

  constructor(readonly takeInput: TakeInput) {}

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  all = (): readonly Layer[] => this.layers;

  topId = (): string | undefined =>
    this.layers.filter(({hidden}) => !hidden).at(-1)?.id;

  show(layer: Layer): void {
    const at = this.layers.findIndex(({id}) => id === layer.id);
    const layers = [...this.layers];
    layers[at < 0 ? layers.length : at] = layer;
    this.set(layers);
  }

  remove(id: string): void {
    this.set(this.layers.filter(layer => layer.id !== id));
  }

  private set(layers: readonly Layer[]): void {
    this.layers = layers;
    this.listeners.forEach(listener => listener());
  }
}

const StackContext = createContext(new Stack(() => () => {}));
/** The dialog that a component is in; none on a screen. */
const LayerContext = createContext<string | undefined>(undefined);

/** Whether a dialog lies over this component, which then leaves the keys alone. */
export function useIsUnderDialog(): boolean {
  const stack = useContext(StackContext);
  const own = useContext(LayerContext);
  return useSyncExternalStore(stack.subscribe, () => stack.topId() !== own);
}

/**
 * Draws its children in the root overlay, above those opened before. They see
 * the root's contexts and their screen's navigation, and no other context.
 */
export function OnDialogStack({
  onClose,
  children,
}: {
  onClose(): void;
  children: ReactNode;
}): null {
  const id = useId();
  const stack = useContext(StackContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const close = useRef(onClose);
  const [hidden, setHidden] = useState(false);
  useEffect(
    () => navigation?.addListener('blur', () => setHidden(true)),
    [navigation],
  );
  useEffect(
    () => navigation?.addListener('focus', () => setHidden(false)),
    [navigation],
  );
  useLayoutEffect(() => () => stack.remove(id), [stack, id]);
  useLayoutEffect(
    () => (hidden ? undefined : stack.takeInput(() => close.current())),
    [stack, hidden],
  );
  useLayoutEffect(() => {
    close.current = onClose;
    stack.show({
      id,
      hidden,
      content: (
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>
            {children}
          </NavigationRouteContext>
        </NavigationContext>
      ),
    });
  });
  return null;
}

/** What lies under a dialog is out of reach of screen readers and of the Tab key. */
function Coverable({
  hidden,
  children,
}: {
  hidden?: boolean;
  children: ReactNode;
}): ReactElement {
  const covered = useIsUnderDialog();
  return (
    <View
      aria-hidden={covered}
      collapsable={false}
      style={hidden ? styles.hidden : StyleSheet.absoluteFill}
      {...{inert: covered}}>
      {children}
    </View>
  );
}

function Layers(): ReactNode {
  const stack = useContext(StackContext);
  return useSyncExternalStore(stack.subscribe, stack.all).map(
    ({id, content, hidden}) => (
      <LayerContext key={id} value={id}>
        <Coverable hidden={hidden}>{content}</Coverable>
      </LayerContext>
    ),
  );
}

/**
 * The one overlay for every dialog. Native modals cannot be stacked safely: on
 * iOS closing two at once freezes the app, and one that opens as another closes is lost.
 */
export function DialogStack({
  takeInput,
  children,
}: {
  takeInput: TakeInput;
  children: ReactNode;
}): ReactElement {
  const [stack] = useState(() => new Stack(takeInput));
  return (
    <StackContext value={stack}>
      <Coverable>{children}</Coverable>
      <Layers />
    </StackContext>
  );
}

const styles = StyleSheet.create({hidden: {display: 'none'}});
