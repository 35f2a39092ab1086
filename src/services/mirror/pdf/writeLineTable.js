import {CONTENT_WIDTH, getLineHeight, MARGIN} from './PdfWriter';

export const CELL_PADDING = 7;
const ROW_PADDING = 6;
const RULE_HEIGHT = 0.5;

// The name column takes the width that the others leave. Amounts never wrap.
const COLUMNS = [
  {field: 'code', styleName: 'secondary', align: 'left', maxWidth: 70},
  {field: 'name', styleName: 'body', align: 'left'},
  {field: 'quantity', styleName: 'body', align: 'right', maxWidth: 80},
  {field: 'unitPrice', styleName: 'body', align: 'right'},
  {field: 'discount', styleName: 'body', align: 'right'},
  {field: 'total', styleName: 'strong', align: 'right'},
];

function measureColumn({field, style, label, maxWidth}, lines, headerStyle) {
  const widths = lines.map(line =>
    style.font.measureText(line[field] ?? '', style.size),
  );
  const contentWidth = Math.min(Math.max(...widths), maxWidth ?? Infinity);
  const labelWidth = headerStyle.font.measureText(label, headerStyle.size);
  return Math.ceil(Math.max(contentWidth, labelWidth));
}

function layOutColumns(lines, {styles, t}) {
  const columns = COLUMNS.filter(({field}) => lines.some(line => line[field]))
    .map(column => ({
      ...column,
      style: styles[column.styleName],
      label: t(`columns.${column.field}`),
    }))
    .map(column => ({
      ...column,
      width:
        column.field === 'name'
          ? 0
          : measureColumn(column, lines, styles.columnHeader),
    }));
  const usedWidth = columns.reduce(
    (sum, column) => sum + column.width + 2 * CELL_PADDING,
    0,
  );

  let cellLeft = MARGIN;
  return columns.map(column => {
    const width = column.width || CONTENT_WIDTH - usedWidth;
    const left = cellLeft + CELL_PADDING;
    cellLeft = left + width + CELL_PADDING;
    return {...column, width, x: column.align === 'left' ? left : left + width};
  });
}

function writeColumnHeaders(writer, columns, {styles, colors}) {
  const height = getLineHeight(styles.columnHeader) + 2 * ROW_PADDING;
  writer.fillRectangle(colors.primaryTint, {height});
  for (const {label, x, align} of columns) {
    const y = writer.y + ROW_PADDING;
    writer.drawText(label, styles.columnHeader, {x, y, align});
  }
  writer.y += height;
}

/**
 * Writes the order lines, repeating the column headers on every page. The last
 * line shares its page with the `trailingHeight` that follows the table.
 */
export function writeLineTable(writer, lines, trailingHeight, context) {
  const columns = layOutColumns(lines, context);
  const lineHeight = getLineHeight(context.styles.body);
  writeColumnHeaders(writer, columns, context);

  for (const line of lines) {
    const cells = columns.map(({field, style, width}) =>
      style.font.wrapText(line[field] ?? '', style.size, width),
    );
    const rowCount = Math.max(...cells.map(rows => rows.length));
    const height = rowCount * lineHeight + 2 * ROW_PADDING;
    const isLastLine = line === lines[lines.length - 1];
    if (!writer.hasSpace(isLastLine ? height + trailingHeight : height)) {
      writer.addPage();
      writeColumnHeaders(writer, columns, context);
    }

    columns.forEach(({style, x, align}, columnIndex) =>
      cells[columnIndex].forEach((text, rowIndex) => {
        const y = writer.y + ROW_PADDING + rowIndex * lineHeight;
        writer.drawText(text, style, {x, y, align});
      }),
    );
    writer.y += height;
    writer.fillRectangle(context.colors.border, {height: RULE_HEIGHT});
  }
}
