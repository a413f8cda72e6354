import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../device/AdapterContext";
import { getMessageImagePath } from "../../services/tutor.service";
import { createStylesHook, RADIUS } from "../../theme";
import { Sheet } from "../Sheet";
import { Touchable } from "../Touchable";

/** A thumbnail that opens the whole photo. A photo sent from this screen is shown from its file. */
export function MessagePhoto({ threadId, message }) {
  const styles = useStyles();
  const { t } = useTranslation("tutor");
  const { ApiImage } = useAdapters().images;
  const [isOpen, setIsOpen] = useState(false);
  const label = t("message.photo");

  function renderPhoto(props) {
    return message.photo ? (
      <Image source={message.photo.uri} accessibilityLabel={label} {...props} />
    ) : (
      <ApiImage path={getMessageImagePath(threadId, message.id)} alt={label} {...props} />
    );
  }

  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)}>
        {renderPhoto({ recyclingKey: message.id, style: styles.thumbnail })}
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {renderPhoto({ contentFit: "contain", style: styles.photo })}
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  thumbnail: {
    width: 165,
    height: 220,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  photo: { width: "100%", aspectRatio: 3 / 4, borderRadius: RADIUS.control },
}));
