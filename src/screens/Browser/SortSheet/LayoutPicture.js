import Svg, { Circle, Polygon, Rect } from 'react-native-svg';
import { useTheme } from '@/theme';

const CELL_SIZE = 10;
const CELL_GAP = 1;
const STRIP_SHAPE = { columnCount: 7, rowCount: 2 };
const MAP_SHAPE = { columnCount: 5, rowCount: 5 };
const VIEW_BOX = { width: 74, height: 54 };

/** A strip runs through the hues in reading order; a map has them around its pale center. */
function getCellColor({ column, row, index }, isMap) {
  if (!isMap) {
    return `hsl(${index * 24}, 80%, 52%)`;
  }
  const [x, y] = [column - 2, row - 2];
  const hue = Math.round((Math.atan2(y, x) * 180) / Math.PI + 360) % 360;
  return `hsl(${hue}, 80%, ${Math.round(85 - Math.hypot(x, y) * 15)}%)`;
}

/** Returns 0, 1 or 2: three kinds of picture, as runs in a strip and as regions in a map. */
function getCellKind({ column, row, index }, isMap) {
  if (!isMap) {
    return Math.floor(index / 5);
  }
  if (column + row < 4) {
    return 0;
  }
  return column > row ? 1 : 2;
}

function Motif({ kind, x, y }) {
  const { colors } = useTheme();
  const [middle, right, bottom] = [
    x + CELL_SIZE / 2,
    x + CELL_SIZE - CELL_GAP,
    y + CELL_SIZE - CELL_GAP,
  ];
  if (kind === 0) {
    const points = `${x},${bottom} ${middle - CELL_GAP / 2},${y} ${right},${bottom}`;
    return <Polygon points={points} fill={colors.foreground} />;
  }
  const radius = (CELL_SIZE - CELL_GAP) / 2;
  return kind === 1 ? (
    <Circle cx={x + radius} cy={y + radius} r={radius} fill={colors.danger} />
  ) : (
    <Rect
      x={x + 1}
      y={y + 1}
      width={2 * radius - 2}
      height={2 * radius - 2}
      fill={colors.secondaryText}
    />
  );
}

/** A small drawing of a strip or a map, by `basis`: color or similarity. */
export function LayoutPicture({ basis, isMap }) {
  const { columnCount, rowCount } = isMap ? MAP_SHAPE : STRIP_SHAPE;
  const left = (VIEW_BOX.width - columnCount * CELL_SIZE + CELL_GAP) / 2;
  const top = (VIEW_BOX.height - rowCount * CELL_SIZE + CELL_GAP) / 2;

  function renderCell(_, index) {
    const cell = { index, column: index % columnCount, row: Math.floor(index / columnCount) };
    const position = { x: left + cell.column * CELL_SIZE, y: top + cell.row * CELL_SIZE };
    const size = CELL_SIZE - CELL_GAP;
    return basis === 'color' ? (
      <Rect key={index} {...position} width={size} height={size} fill={getCellColor(cell, isMap)} />
    ) : (
      <Motif key={index} kind={getCellKind(cell, isMap)} {...position} />
    );
  }

  return (
    <Svg width="100%" height={VIEW_BOX.height} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
      {Array.from({ length: columnCount * rowCount }, renderCell)}
    </Svg>
  );
}
