import { Tabs } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook, SPACING } from "../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { TabScreenContext } from "./Screen";
import { Touchable } from "./Touchable";

// VoiceOver has no tab trait for a single view, so iOS announces tabs as selected buttons.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

function TabBar({ tabs, state, navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}
    >
      {tabs.map(({ name, icon }) => {
        const isSelected = state.routes[state.index].name === name;
        const color = isSelected ? "brand" : "textSecondary";
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText
              variant="micro"
              weight={isSelected ? "bold" : "regular"}
              color={color}
              maxScale={1.1}
              numberOfLines={1}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

/**
 * Bottom tabs. Each of `tabs` is {name, icon, isHidden?}, where `name` is the route's file name;
 * a hidden tab cannot be opened by a link either. `statusStrip` is drawn above the bar.
 */
export function TabLayout({ tabs, statusStrip }) {
  const visibleTabs = tabs.filter((tab) => !tab.isHidden);

  return (
    <TabScreenContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <>
            {statusStrip}
            <TabBar tabs={visibleTabs} {...props} />
          </>
        )}
      >
        {tabs.map(({ name, isHidden }) => (
          <Tabs.Protected key={name} guard={!isHidden}>
            <Tabs.Screen name={name} />
          </Tabs.Protected>
        ))}
      </Tabs>
    </TabScreenContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    minWidth: 56,
    minHeight: 54,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
}));
