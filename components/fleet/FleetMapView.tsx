import { type ComponentType, type ReactElement, useRef, useState } from 'react';

import {
  type LayoutRectangle,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconFocusCentered from '@tabler/icons-react-native/IconFocusCentered';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { FilterChip } from '@/components/ui/FilterChip';
import { IconButton } from '@/components/ui/IconButton';
import { useBottomInset } from '@/components/ui/insets';
import { sizes, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import {
  type CartGroup,
  getCartPosition,
  getMostCommonStatus,
  groupCartsByPosition,
} from '@/domain/fleet/cartPositions';
import { type FleetStatus, filterCarts } from '@/domain/fleet/fleetStatus';
import type { Cart } from '@/domain/fleet/types';
import type { Coordinates } from '@/domain/geo/types';
import type {
  FleetMapHandle,
  FleetMapProps,
  FleetMarker,
} from '@/lib/services/fleetMap';
import { t } from '@/translation';

import { CartCountPin } from './CartCountPin';
import { CartList } from './CartList';
import { MapAttribution } from './MapAttribution';
import { MapCartCard } from './MapCartCard';
import { type StatusFilterProps, StatusFilters } from './StatusFilters';
import { CART_STATUS_STYLES } from './cartStatusStyles';

const MAX_COMPACT_WINDOW_HEIGHT = 700;
/** The space that a selected pin needs around its position, in points. */
const CART_PIN_EXTENT = { above: 72, below: 4 };
const COUNT_PIN_EXTENT = { above: 20, below: 20 };

interface FleetMapViewProps extends StatusFilterProps {
  FleetMap: ComponentType<FleetMapProps>;
}

/** At least one of `carts` that is not retired must have a position. */
export function FleetMapView({
  FleetMap,
  carts,
  status,
  onStatusChange,
}: FleetMapViewProps): ReactElement {
  const { colors, scheme } = useAppTheme();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const isCompact = windowHeight / fontScale <= MAX_COMPACT_WINDOW_HEIGHT;
  const mapRef = useRef<FleetMapHandle>(null);
  const [selectedCartId, setSelectedCartId] = useState<string | null>(null);
  const [sheet, setSheet] = useState<{ title: string; carts: Cart[] } | null>(
    null
  );

  const visibleCarts = filterCarts(carts, status);
  const unplottedCarts = visibleCarts.filter((cart) => !getCartPosition(cart));
  const unplottedText = t('fleet.map.unplotted', {
    count: unplottedCarts.length,
  });
  const groups = groupCartsByPosition(visibleCarts);
  const selectedCart = visibleCarts.find(({ id }) => id === selectedCartId);
  const selectedGroup =
    selectedCart && groups.find((group) => group.carts.includes(selectedCart));
  // On a short screen, the card moves the controls up in place of the filters.
  const hidesFilters = isCompact && selectedGroup !== undefined;

  function listPositions(filter: FleetStatus | null): Coordinates[] {
    return filterCarts(carts, filter).flatMap(
      (cart) => getCartPosition(cart) ?? []
    );
  }

  function buildMarker({
    carts: groupCarts,
    ...group
  }: CartGroup): FleetMarker {
    const markerStatus = status ?? getMostCommonStatus(groupCarts);
    const color = colors[CART_STATUS_STYLES[markerStatus].markerColor];
    const count = groupCarts.length;
    if (count > 1) {
      return {
        ...group,
        color,
        label: t('fleet.map.group', { count }),
        customPin: (
          <CartCountPin
            cartCount={count}
            color={color}
          />
        ),
      };
    }
    const label = t('fleet.map.marker', {
      number: groupCarts[0].number,
      status: t(`fleet.status.${markerStatus}`),
    });
    return { ...group, color, label };
  }

  function selectMarker(markerId: string): void {
    const groupCarts = groups.find(({ id }) => id === markerId)?.carts ?? [];
    if (groupCarts.length > 1) {
      setSheet({
        title: t('fleet.map.group', { count: groupCarts.length }),
        carts: groupCarts,
      });
    } else {
      setSelectedCartId(markerId);
    }
  }

  function selectListedCart(cartId: string): void {
    setSheet(null);
    if (unplottedCarts.some(({ id }) => id === cartId)) {
      navigation.navigate('CartDetail', { cartId });
    } else {
      setSelectedCartId(cartId);
    }
  }

  function fitToCarts(filter: FleetStatus | null): void {
    // The card would cover some of the fitted pins.
    setSelectedCartId(null);
    mapRef.current?.fitToPositions(listPositions(filter));
  }

  function changeStatus(nextStatus: FleetStatus | null): void {
    onStatusChange(nextStatus);
    fitToCarts(nextStatus);
  }

  function revealSelectedPin({ y, height }: LayoutRectangle): void {
    if (!selectedGroup) return;
    const { above, below } =
      selectedGroup.carts.length > 1 ? COUNT_PIN_EXTENT : CART_PIN_EXTENT;
    const maxY = y + height - below;
    const minY = Math.min(y + above, maxY);
    mapRef.current?.panIntoRange(selectedGroup, minY, maxY);
  }

  const filters = (
    <>
      <StatusFilters
        carts={carts}
        status={status}
        onStatusChange={changeStatus}
        variant="floating"
      />
      {unplottedCarts.length > 0 && (
        <View style={styles.unplotted}>
          <FilterChip
            label={unplottedText}
            variant="floating"
            onPress={() =>
              setSheet({ title: unplottedText, carts: unplottedCarts })
            }
          />
        </View>
      )}
    </>
  );
  const controls = (
    <View style={styles.controls}>
      <MapAttribution />
      <IconButton
        icon={IconFocusCentered}
        label={t('fleet.map.fit')}
        variant="floating"
        onPress={() => fitToCarts(status)}
      />
    </View>
  );

  return (
    <>
      <FleetMap
        ref={mapRef}
        markers={groups.map(buildMarker)}
        initialPositions={listPositions(null)}
        selectedMarkerId={selectedGroup?.id ?? null}
        insets={{ top: sizes.touchTarget + spacing.sm, bottom: bottomInset }}
        scheme={scheme}
        onMarkerPress={selectMarker}
        onMapPress={() => setSelectedCartId(null)}
      />
      <View style={[styles.overlay, { bottom: bottomInset }]}>
        {hidesFilters ? controls : filters}
        <View
          // A new key reports the layout again for a card of the same height.
          key={selectedCartId}
          testID="uncovered-map-area"
          style={styles.uncoveredArea}
          onLayout={({ nativeEvent }) => revealSelectedPin(nativeEvent.layout)}
        />
        {!hidesFilters && controls}
        {selectedCart && selectedGroup && (
          <MapCartCard
            cart={selectedCart}
            position={selectedGroup}
            isCompact={isCompact}
          />
        )}
      </View>
      {sheet && (
        <BottomSheet
          visible
          layout="fill"
          title={sheet.title}
          onClose={() => setSheet(null)}
        >
          <CartList
            carts={sheet.carts}
            onSelect={selectListedCart}
          />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: spacing.md + spacing.xxs,
    right: spacing.md + spacing.xxs,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  unplotted: { alignSelf: 'flex-start' },
  uncoveredArea: {
    flexGrow: 1,
    minHeight: COUNT_PIN_EXTENT.above + COUNT_PIN_EXTENT.below,
    pointerEvents: 'none',
  },
  controls: {
    // The platform's own legal label is at the left.
    alignSelf: 'flex-end',
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
});
