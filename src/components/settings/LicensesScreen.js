import { FlashList } from "@shopify/flash-list";
import * as Linking from "expo-linking";
import { useTranslation } from "react-i18next";

import licenses from "../../config/licenses.json";
import { useTheme } from "../../theme";
import { Icon } from "../Icon";
import { Divider } from "../ListGroup";
import { ListRow } from "../ListRow";
import { Screen, useContentPadding } from "../Screen";

function renderLicense({ item: { name, license, copyright, url } }) {
  const linkProps = url && {
    role: "link",
    trailing: <Icon name="open-outline" size={18} color="textSecondary" />,
    onPress: () => Linking.openURL(url),
  };
  const subtitle = copyright ? `${license} · ${copyright}` : license;
  return <ListRow title={name} subtitle={subtitle} {...linkProps} />;
}

function LicenseList() {
  const { colors } = useTheme();
  const { paddingBottom } = useContentPadding();

  return (
    <FlashList
      data={licenses}
      keyExtractor={({ name }) => name}
      renderItem={renderLicense}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={{ paddingBottom, backgroundColor: colors.surface }}
    />
  );
}

export function LicensesScreen() {
  const { t } = useTranslation("settings");

  return (
    <Screen title={t("licenses.title")} isScrollable={false}>
      <LicenseList />
    </Screen>
  );
}
