import { View } from "react-native";

import { createStylesHook, RADIUS, useTheme } from "../../theme";
import { Badge } from "../Badge";
import { Row } from "../Layout";
import { ListRow } from "../ListRow";
import { PagedList } from "../PagedList";

/** Draws one item of a virtualized list as a row of a ListGroup. */
export function GroupedItem({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

/** A PagedList that looks like one ListGroup. `renderRow` receives an item. */
export function GroupedList({ query, renderRow, ...props }) {
  return (
    <PagedList
      query={query}
      ItemSeparatorComponent={null}
      renderItem={({ item, index }) => (
        <GroupedItem isFirst={index === 0} isLast={index === query.data.length - 1}>
          {renderRow(item)}
        </GroupedItem>
      )}
      {...props}
    />
  );
}

/** A ListRow whose `badge` moves below the text when the text is large. */
export function BadgeRow({ badge, ...props }) {
  const { isLargeText } = useTheme();
  const badgeElement = (
    <Row>
      <Badge {...badge} />
    </Row>
  );

  if (isLargeText) return <ListRow {...props}>{badgeElement}</ListRow>;
  return <ListRow trailing={badgeElement} {...props} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  item: {
    overflow: "hidden",
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
