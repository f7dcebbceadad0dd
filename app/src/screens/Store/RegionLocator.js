import { createSelector } from '@reduxjs/toolkit';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSelector } from 'react-redux';
import { selectCatalogueRegions } from '../../data/regions/regionSelectors.js';
import { colors, radii } from '../../theme/index.js';
import { INDEX_SIZE, sheetIndex } from './sheetIndex.js';

const selectSheetIndex = createSelector([selectCatalogueRegions], sheetIndex);

/** Where a region lies among all the others. */
export function RegionLocator({ region, size }) {
  const index = useSelector(selectSheetIndex);

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={size} height={size} viewBox={`0 0 ${INDEX_SIZE} ${INDEX_SIZE}`}>
        <Path d={index.path} fill={colors.outline} stroke={colors.row} strokeWidth={0.3} />
        <Path
          d={index.pathOf(region)}
          fill={colors.accent}
          stroke={colors.accent}
          strokeWidth={INDEX_SIZE / size}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.md, backgroundColor: colors.row },
});
