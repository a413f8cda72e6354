import { createContext, useContext } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook, GUTTER, SPACING } from "../theme";
import { FormScrollView } from "./FormScrollView";
import { ScreenHeader } from "./ScreenHeader";
import { useRefreshControl } from "./useRefreshControl";

const FLOATING_BUTTON_CLEARANCE = 72;

/** True inside a tab, where the tab bar already covers the bottom safe area. */
export const TabScreenContext = createContext(false);

const ContentPaddingContext = createContext({ padding: GUTTER });

/** Returns the padding that keeps a list's content clear of the edges and the floating button. */
export function useContentPadding() {
  return useContext(ContentPaddingContext);
}

/**
 * The frame of every screen: header, content and a `footer` of buttons that stays above the
 * keyboard. Content scrolls unless `isScrollable` is false, as for a PagedList. The remaining
 * props go to ScreenHeader, which is omitted without a `title`.
 */
export function Screen({
  isScrollable = true,
  onRefresh,
  footer,
  floatingButton,
  contentStyle,
  scrollRef,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useContext(TabScreenContext) ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const contentPadding = {
    padding: GUTTER,
    paddingBottom: GUTTER + contentInset + (floatingButton ? FLOATING_BUTTON_CLEARANCE : 0),
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {headerProps.title === undefined ? (
        <View style={{ height: insets.top }} />
      ) : (
        <ScreenHeader {...headerProps} />
      )}
      <View style={styles.body}>
        {isScrollable ? (
          <FormScrollView
            ref={scrollRef}
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, contentPadding, contentStyle]}
          >
            {children}
          </FormScrollView>
        ) : (
          <ContentPaddingContext value={contentPadding}>{children}</ContentPaddingContext>
        )}
        {floatingButton && (
          <View style={[styles.floating, { bottom: contentInset }]}>{floatingButton}</View>
        )}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: SPACING.md + bottomInset }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md },
  floating: { position: "absolute", right: 0 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
