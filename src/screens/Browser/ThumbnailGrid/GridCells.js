import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo } from 'react';
import { FileTile } from '@/components/molecules';
import { SectionHeader } from './SectionHeader';
import { useStyles } from './styles';
import { useFormatValue } from './useFormatValue';

function GridTileView({ browser, rowId, x, y, isHighlighted, ...tileProps }) {
  const styles = useStyles();
  const { selection, resultSet } = browser;
  // A change of the selection renders only the tiles whose own value changed.
  const isSelected = computed(() => selection.isSelected(rowId)).get();
  const style = useMemo(
    () => [styles.tile, isHighlighted && styles.highlightedTile, { left: x, top: y }],
    [isHighlighted, styles, x, y],
  );
  return (
    <FileTile
      rowId={rowId}
      badgeText={browser.sort.key === 'size' ? null : resultSet?.getBadgeText(rowId)}
      showsEachFile={browser.showsEachFile}
      isSelecting={selection.isSelecting}
      isSelected={isSelected}
      style={style}
      {...tileProps}
    />
  );
}

const GridTile = observer(GridTileView);

/** Mounts the rows around the screen one a frame, because all at once exceed the task budget. */
function useOverscanGrowth(viewport) {
  const { overscan, canExtendOverscan } = viewport;
  useEffect(() => {
    if (!canExtendOverscan) {
      return undefined;
    }
    const frameId = requestAnimationFrame(() => viewport.extendOverscan());
    return () => cancelAnimationFrame(frameId);
  }, [viewport, overscan, canExtendOverscan]);
}

/** The mounted headers and tiles, in reading order. A tile that moves keeps its image. */
function GridCellsView({ browser, viewport, highlightedRowId, onPressFile, onLongPressFile }) {
  const { geometry, mountedRange } = viewport;
  const formatValue = useFormatValue(browser, geometry);
  useOverscanGrowth(viewport);
  const cells = [];
  for (let index = mountedRange.start; index < mountedRange.end; index += 1) {
    const sectionIndex = geometry.getSectionIndex(index);
    const section = geometry.sections[sectionIndex];
    if (section?.start === index) {
      cells.push(
        <SectionHeader
          key={JSON.stringify({ section: section.key })}
          browser={browser}
          section={section}
          dateUnit={geometry.dateUnit}
          top={geometry.getSectionTop(sectionIndex)}
        />,
      );
    }
    cells.push(
      <GridTile
        key={geometry.rowIds[index]}
        browser={browser}
        rowId={geometry.rowIds[index]}
        size={geometry.tileSize}
        captionHeight={geometry.captionHeight}
        formatValue={formatValue}
        isHighlighted={geometry.rowIds[index] === highlightedRowId}
        onPress={onPressFile}
        onLongPress={onLongPressFile}
        {...geometry.getTilePosition(index)}
      />,
    );
  }
  return cells;
}

export const GridCells = observer(GridCellsView);
