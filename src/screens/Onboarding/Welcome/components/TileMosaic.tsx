import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { Row, TileMotif } from '../../../../components/atoms';
import { BRAND, FONT_FAMILIES, RADII, SPACING } from '../../../../theme';

type Tile = { backgroundColor: string; color: string } & ({ character: string } | { dotColor: string });

const TILES: Tile[] = [
  { backgroundColor: BRAND.navy, color: BRAND.periwinkle, dotColor: BRAND.lime },
  { backgroundColor: BRAND.paleLime, color: BRAND.navy, character: '¿' },
  { backgroundColor: BRAND.indigo, color: BRAND.purple, dotColor: BRAND.paleLime },
  { backgroundColor: BRAND.indigo, color: BRAND.white, character: 'á' },
  { backgroundColor: BRAND.lime, color: BRAND.deepNavy, dotColor: BRAND.white },
  { backgroundColor: BRAND.white, color: BRAND.navy, character: 'ñ' },
  { backgroundColor: BRAND.indigo, color: BRAND.paleLime, dotColor: BRAND.purple },
  { backgroundColor: BRAND.purple, color: BRAND.white, character: '¡' },
  { backgroundColor: BRAND.navy, color: BRAND.periwinkle, dotColor: BRAND.lime },
];
const COLUMN_COUNT = 3;
/** The height that the rest of the Welcome screen needs. */
const RESERVED_HEIGHT = 410;
const MIN_TILE_SIZE = 48;

export function TileMosaic(): ReactElement {
  const { width, height } = useWindowDimensions();
  const gapWidth = (COLUMN_COUNT - 1) * SPACING.sm;
  const availableSize = Math.min(width - 2 * SPACING.xl, height - RESERVED_HEIGHT);
  const tileSize = Math.max(MIN_TILE_SIZE, Math.floor((availableSize - gapWidth) / COLUMN_COUNT));
  return (
    <Row aria-hidden wraps style={[styles.mosaic, { width: COLUMN_COUNT * tileSize + gapWidth }]}>
      {TILES.map((tile, index) => (
        <View
          key={index}
          style={[styles.tile, { width: tileSize, height: tileSize, backgroundColor: tile.backgroundColor }]}
        >
          {'character' in tile ? (
            <Text allowFontScaling={false} style={[styles.character, { color: tile.color, fontSize: tileSize * 0.62 }]}>
              {tile.character}
            </Text>
          ) : (
            <TileMotif size={tileSize} petalColor={tile.color} dotColor={tile.dotColor} />
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  mosaic: { alignSelf: 'center' },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.card },
  character: { fontFamily: FONT_FAMILIES.extraBold },
});
