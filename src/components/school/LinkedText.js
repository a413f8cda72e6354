import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";

import { splitLinks } from "../../domain/links";
import { showToast } from "../../store/overlay.store";
import { AppText } from "../AppText";

/** A teacher's plain `text`, in which web addresses open the browser. */
export function LinkedText({ text, variant }) {
  const { t } = useTranslation("notices");

  function openLink(url) {
    Linking.openURL(url).catch(() => showToast(t("linkFailed"), "error"));
  }

  return (
    <AppText selectable variant={variant}>
      {splitLinks(text).map((segment, index) =>
        segment.isLink ? (
          <AppText
            key={index}
            role="link"
            variant={variant}
            color="brand"
            onPress={() => openLink(segment.text)}
            style={styles.link}
          >
            {segment.text}
          </AppText>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: "underline" },
});
