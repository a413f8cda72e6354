import { Share } from "react-native";

export const shareSheet = {
  /** Android ignores Share's `url` field, so a link belongs in `message`. */
  async shareText({ message, title }) {
    await Share.share({ message, title }, { dialogTitle: title, subject: title });
  },
};
