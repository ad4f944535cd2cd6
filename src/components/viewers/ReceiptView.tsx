import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {isPdf} from '@/domain/receipts/importRules';
import {turned, type Rotation} from '@/domain/receipts/receipt';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import {IconButton} from '../Button';
import {EmptyState} from '../EmptyState';
import {Fill, Row} from '../layout';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {ImageView} from './ImageView';
import {PdfView} from './PdfView';
import {MAX_ZOOM, type Zoomer} from './types';

const STEP = 1.5;
/** A narrower bar with actions has no room for the percentage. */
const FULL_BAR_WIDTH = 7 * TOUCH;

interface Props {
  uri: string;
  mime: string;
  label: string;
  /** For an image; a PDF always does. */
  fitsWidth?: boolean;
  /** Shows the Rotate button. A turn lasts while the file is shown, unless `onRotate` stores it. */
  rotatable?: boolean;
  rotation?: Rotation;
  onRotate?(rotation: Rotation): void;
  /** Icon buttons, after the zoom buttons. */
  actions?: ReactNode;
  /** In a box too low for the buttons below: the actions stand beside the file, and a pinch zooms it. */
  low?: boolean;
}

/** An image or a PDF that fills its parent, with zoom buttons below it. */
export const ReceiptView = (props: Props): ReactElement => (
  <Viewer key={props.uri} {...props} />
);

function Viewer({
  uri,
  mime,
  label,
  fitsWidth,
  rotatable,
  rotation: given,
  onRotate,
  actions,
  low,
}: Props) {
  const {t} = useWords();
  const styles = useStyles();
  const zoomer = useRef<Zoomer>(null);
  const [zoom, onZoom] = useState(1);
  const [leastZoom, onLeastZoom] = useState(1);
  const [page, setPage] = useState(1);
  const [pages, setPages] = useState(1);
  const [failed, setFailed] = useState(false);
  const [narrow, setNarrow] = useState(false);
  const [rotation, setRotation] = useState(given);
  // Another view of the same receipt may have turned it.
  useEffect(() => setRotation(given), [given]);
  const rotate = () => {
    const next = turned(rotation);
    zoomer.current?.zoomTo(1);
    setRotation(next);
    onRotate?.(next);
  };
  const shared = {
    uri,
    label,
    rotation,
    ref: zoomer,
    onZoom,
    onError: () => setFailed(true),
  };
  const onPage = (number: number, total: number) => {
    setPage(number);
    setPages(total);
  };
  const percent = Math.round(zoom * 100);
  const file = (
    <View
      style={styles.backdrop}
      onLayout={({nativeEvent}) =>
        setNarrow(nativeEvent.layout.width < FULL_BAR_WIDTH)
      }>
      {failed ? (
        <EmptyState icon="file-alert-outline" text={t('viewer.cannotShow')} />
      ) : isPdf({mime}) ? (
        <PdfView {...shared} onPage={onPage} />
      ) : (
        <ImageView
          {...shared}
          fitsWidth={fitsWidth}
          onLeastZoom={onLeastZoom}
        />
      )}
    </View>
  );
  if (low) {
    return (
      <Fill style={styles.low}>
        {file}
        <View>{actions}</View>
      </Fill>
    );
  }
  return (
    <Fill>
      {file}
      <Row gap={0} justify="center" style={styles.bar}>
        <IconButton
          repeatable
          icon="magnify-minus-outline"
          label={t('viewer.zoomOut')}
          disabled={failed || percent <= Math.round(leastZoom * 100)}
          onPress={() => zoomer.current?.zoomTo(zoom / STEP)}
        />
        {!(narrow && actions) && (
          <Touchable
            aria-label={t('viewer.fit', {percent})}
            style={styles.percent}
            onPress={() => zoomer.current?.zoomTo(1)}>
            <Text size="small" tone="accent" align="center">
              {percent}%
            </Text>
          </Touchable>
        )}
        <IconButton
          repeatable
          icon="magnify-plus-outline"
          label={t('viewer.zoomIn')}
          disabled={failed || zoom >= MAX_ZOOM}
          onPress={() => zoomer.current?.zoomTo(zoom * STEP)}
        />
        {rotatable && (
          <IconButton
            repeatable
            icon="rotate-right"
            label={t('viewer.rotate')}
            disabled={failed}
            onPress={rotate}
          />
        )}
        {pages > 1 && (
          <Text
            size="small"
            tone="muted"
            role="status"
            aria-label={t('viewer.page', {page, pages})}
            style={styles.page}>
            {page}/{pages}
          </Text>
        )}
        {actions ? (
          <Row grow gap={0} justify="flex-end">
            {actions}
          </Row>
        ) : null}
      </Row>
    </Fill>
  );
}

const useStyles = themedStyles(({colors}) => ({
  backdrop: {flex: 1, overflow: 'hidden', backgroundColor: colors.border},
  low: {flexDirection: 'row'},
  bar: {backgroundColor: colors.card},
  percent: {minWidth: TOUCH, height: TOUCH, justifyContent: 'center'},
  page: {paddingHorizontal: 6},
}));
