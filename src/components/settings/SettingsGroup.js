import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Column } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";

export function SettingsGroup({ title, children }) {
  return (
    <Column gap="sm" style={styles.group}>
      <AppText
        role="heading"
        aria-level={2}
        variant="caption"
        weight="semibold"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </AppText>
      <ListGroup>{children}</ListGroup>
    </Column>
  );
}

export function LinkRow({ href, ...props }) {
  return <ListRow onPress={() => router.push(href)} {...props} />;
}

const styles = StyleSheet.create({
  group: { marginTop: SPACING.xs },
  title: { paddingHorizontal: SPACING.xs },
});
