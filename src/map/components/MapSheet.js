import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import Touchable from '../../ui/Touchable.js';
import { createStyles } from '../../ui/theme/theme.js';
import { RADIUS, SPACING } from '../../ui/theme/tokens.js';
import { useAndroidBack } from '../hooks/useAndroidBack.js';
import SheetAccessories from './SheetAccessories.js';

const HANDLE_HIT_SLOP = { bottom: 22 };

/**
 * A sheet over the map that rests at one of `heights`, first at `restingIndex`. Its handle is also
 * a button, and Android's back button lowers it. With `onClose` it can be dragged away.
 * `accessory` floats above its top edge.
 */
export default function MapSheet({
  heights,
  restingIndex = 0,
  header,
  scrollKey,
  isHidden = false,
  screenHeight,
  accessory,
  onIndexChange,
  onClose,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const sheetRef = useRef(null);
  const [index, setIndex] = useState(restingIndex);
  const animatedPosition = useSharedValue(screenHeight);
  const isExpanded = index === heights.length - 1;

  function handleChange(nextIndex) {
    setIndex(nextIndex);
    onIndexChange?.(nextIndex);
  }

  function snapTo(nextIndex) {
    sheetRef.current.snapToIndex(nextIndex);
    handleChange(nextIndex);
  }

  useAndroidBack(!isHidden && (isExpanded || Boolean(onClose)), () =>
    onClose ? onClose() : snapTo(restingIndex),
  );

  return (
    <View aria-hidden={isHidden} style={[styles.container, isHidden && styles.hidden]}>
      <SheetAccessories
        sheetPosition={animatedPosition}
        screenHeight={screenHeight}
        maxLift={heights[restingIndex]}
      >
        {accessory}
      </SheetAccessories>
      <BottomSheet
        ref={sheetRef}
        // The default makes the whole sheet one element, which hides its content from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        index={restingIndex}
        snapPoints={heights}
        enableDynamicSizing={false}
        enablePanDownToClose={Boolean(onClose)}
        animateOnMount={Boolean(onClose)}
        animatedPosition={animatedPosition}
        backgroundComponent={SheetBackground}
        handleComponent={null}
        onChange={handleChange}
        onClose={onClose}
      >
        <Touchable
          aria-label={isExpanded ? t('map.sheet.collapse') : t('map.sheet.expand')}
          hitSlop={HANDLE_HIT_SLOP}
          onPress={() => snapTo(isExpanded ? restingIndex : index + 1)}
          style={styles.handleArea}
        >
          <View style={styles.handle} />
        </Touchable>
        {header && <View style={styles.header}>{header}</View>}
        <BottomSheetScrollView key={scrollKey} contentContainerStyle={styles.content}>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  hidden: { opacity: 0, pointerEvents: 'none' },
  background: {
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: '0px -2px 12px rgba(16, 24, 40, 0.14)',
  },
  handleArea: {
    alignSelf: 'center',
    height: 22,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
  handle: { width: 40, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.handle },
  header: { paddingHorizontal: SPACING.lg, pointerEvents: 'box-none' },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));
