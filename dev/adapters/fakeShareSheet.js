import { showToast } from "../../src/store/overlay.store";

export const fakeShareSheet = {
  sharedMessages: [],

  async shareText({ message }) {
    fakeShareSheet.sharedMessages.push(message);
    showToast(message, "info");
  },
};
